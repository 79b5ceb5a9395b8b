import { COLORS, FULL_SPAN, FULL_WIDTH, PAGE, STYLES, type Paper } from './paper.ts';

const GUTTER = 20;

interface Letterhead {
  companyName: string;
  title: string;
  /** Beside the title: the document's number or its date. */
  reference: string;
}

export interface Fact {
  label: string;
  value: string;
  details?: (string | null)[];
}

export function drawLetterhead(paper: Paper, { companyName, title, reference }: Letterhead): void {
  paper.y += paper.write(companyName, { ...STYLES.heading, size: 12 }, FULL_SPAN, paper.y) + 2;
  const referenceStyle = { ...STYLES.muted, size: 11 };
  paper.write(reference, referenceStyle, { ...FULL_SPAN, align: 'right' }, paper.y + 8);
  paper.y += paper.write(title, STYLES.title, FULL_SPAN, paper.y) + 8;
  paper.rule(paper.y, FULL_SPAN, COLORS.text);
  paper.y += 14;
}

/** Side by side, in columns of one width. */
export function drawFacts(paper: Paper, facts: Fact[]): void {
  const width = (FULL_WIDTH + GUTTER) / facts.length - GUTTER;
  const bottoms = facts.map(({ label, value, details = [] }, index) => {
    const span = { left: PAGE.left + index * (width + GUTTER), width };
    let top = paper.y;
    top += paper.write(label, STYLES.label, span, top) + 2;
    top += paper.write(value, { ...STYLES.strong, size: 10 }, span, top);
    for (const detail of details) {
      if (detail) top += paper.write(detail, STYLES.muted, span, top);
    }
    return top;
  });
  paper.y = Math.max(...bottoms) + 20;
}
