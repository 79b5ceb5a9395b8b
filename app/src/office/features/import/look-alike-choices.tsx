import { Checkbox, Text } from '@mantine/core';
import type { LookAlikeName } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { matchOf, setMatch } from './place-matches.ts';
import classes from './preview.module.css';
import { ShortList } from './short-list.tsx';
import { Topic } from './topic.tsx';
import type { Draft } from './use-draft.ts';

export function LookAlikeChoices({ draft }: { draft: Draft }): ReactNode {
  const { lookAlikes, lookAlikeCount } = draft.upload;
  return (
    <Topic title="Similar names">
      <Text size="sm" c="dimmed">
        Each of these would become an account beside one with almost the same name.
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
  const { key, row, name, similarName, accountId } = lookAlike;
  const target = accountId === null ? { accountName: similarName } : { accountId };
  // Two rows of a list of accounts cannot both fill in one new account.
  const canMatch = accountId !== null || draft.upload.kind !== 'accounts';

  return (
    <li>
      <div className={classes.summary}>
        <Text size="sm">{name}</Text>
        <Text size="xs" c="dimmed">
          Row {row}. {accountId === null ? 'An earlier row has' : 'You have'} {similarName}.
          {!canMatch && ' If they are the same, untick one of the rows below.'}
        </Text>
      </div>
      {canMatch && (
        <Checkbox
          label={`Same as ${similarName}`}
          checked={matchOf(draft, key) !== undefined}
          onChange={({ target: box }) => setMatch(draft, key, box.checked ? target : null)}
        />
      )}
    </li>
  );
}
