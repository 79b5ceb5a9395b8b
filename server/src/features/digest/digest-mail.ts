import { countOf } from '@tracking/domain/text';
import type { Mail } from '../../services.ts';
import { sectionsOf, type Section } from './digest-sections.ts';
import type { Digest } from './digest.ts';
import { inlineName } from '../../jobs/mail-text.ts';

const ALL_CLEAR =
  'Nothing has turned red or falls due, no tag is unknown, and nobody has stopped scanning.';

/** Short lines, no columns, and each link on a line of its own: it is read on a phone. */
export function digestMail(digest: Digest, publicUrl: string): Omit<Mail, 'to'> {
  const title = `Weekly digest for ${inlineName(digest.company.name)}`;
  const sections = sectionsOf(digest).map((section) => writeSection(section, publicUrl));
  const { count } = digest.newReds;

  return {
    subject: `${title}: ${count === 0 ? 'no new reds' : countOf(count, 'new red')}`,
    text: [
      title,
      ...(sections.length > 0 ? sections : [ALL_CLEAR]),
      `To stop getting this mail:\n${publicUrl}/settings?tab=digest`,
    ].join('\n\n\n'),
  };
}

function writeSection({ title, summary, rows, count, link }: Section, publicUrl: string): string {
  const items = rows.map(({ lines, path }) => {
    const item = `- ${lines.join('\n  ')}`;
    return path ? `${item}\n  ${publicUrl}${path}\n` : item;
  });
  const paragraphs = [`${title}\n${summary}`, items.join('\n').trimEnd()];
  if (count > rows.length) paragraphs.push(`and ${(count - rows.length).toLocaleString()} more`);
  paragraphs.push(`${link.label}:\n${publicUrl}${link.path}`);
  return paragraphs.join('\n\n');
}
