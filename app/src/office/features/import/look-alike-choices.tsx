import { Checkbox, Text } from '@mantine/core';
import type { LookAlikeName } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { matchOf, setMatch, type MatchTarget } from './place-matches.ts';
import classes from './preview.module.css';
import { ShortList } from './short-list.tsx';
import { Topic } from './topic.tsx';
import type { Draft } from './use-draft.ts';

export function LookAlikeChoices({ draft }: { draft: Draft }): ReactNode {
  const { lookAlikes, lookAlikeCount } = draft.upload;
  return (
    <Topic title="Similar names">
      <Text size="sm" c="dimmed">
        Each of these would become an account or a location beside one with almost the same name.
      </Text>
      <ShortList
        things="names"
        total={lookAlikeCount}
        lines={lookAlikes.map((lookAlike) => (
          <LookAlikeLine key={lookAlike.key} lookAlike={lookAlike} draft={draft} />
        ))}
      />
    </Topic>
  );
}

function LookAlikeLine({
  lookAlike,
  draft,
}: {
  lookAlike: LookAlikeName;
  draft: Draft;
}): ReactNode {
  const { key, row, name, similarName, accountId, locationId } = lookAlike;
  const isInFile = accountId === null && locationId === null;
  const target = targetOf(lookAlike, draft);

  return (
    <li>
      <div className={classes.summary}>
        <Text size="sm">{name}</Text>
        <Text size="xs" c="dimmed">
          Row {row}. {isInFile ? 'An earlier row has' : 'You have'} {similarName}.
          {!target && ' If they are the same, untick the row below, or correct the file.'}
        </Text>
      </div>
      {target && (
        <Checkbox
          label={`Same as ${similarName}`}
          checked={matchOf(draft, key) !== undefined}
          onChange={({ target: box }) => setMatch(draft, key, box.checked ? target : null)}
        />
      )}
    </li>
  );
}

/** Null where the two cannot be joined: two rows of a list cannot both fill in one new record. */
function targetOf(lookAlike: LookAlikeName, { upload: { kind } }: Draft): MatchTarget | null {
  const { recordType, accountId, locationId, similarName } = lookAlike;
  if (recordType === 'location') return locationId && kind === 'assets' ? { locationId } : null;
  if (accountId !== null) return { accountId };
  return kind === 'accounts' ? null : { accountName: similarName };
}
