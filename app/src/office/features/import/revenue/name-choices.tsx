import { Button, Group, Text } from '@mantine/core';
import { MAX_PLACE_MATCHES } from '@tracking/domain/schemas/import-choices';
import type { RevenuePreview, UnmatchedName } from '@tracking/domain/schemas/import-revenue';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Money } from '../../../ui/money.tsx';
import { RecordSelect } from '../../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../../ui/record-sources.ts';
import { matchOf, setMatch } from '../place-matches.ts';
import classes from '../preview.module.css';
import { FileQuestion } from '../questions.tsx';
import { ShortList } from '../short-list.tsx';
import { Topic } from '../topic.tsx';
import { allQuestionsOf, isAboutNames } from '../upload-facts.ts';
import type { Draft } from '../use-draft.ts';

interface NameChoicesProps {
  draft: Draft;
  revenue: RevenuePreview;
}

export function NameChoices({ draft, revenue }: NameChoicesProps): ReactNode {
  const { upload, choices, change } = draft;
  const question = allQuestionsOf(upload).find(isAboutNames);
  const suggested = revenue.names
    .filter(({ key }) => matchOf(draft, key) === undefined)
    .flatMap(({ key, suggestion }) => (suggestion ? { key, accountId: suggestion.id } : []))
    .slice(0, MAX_PLACE_MATCHES - choices.placeMatches.length);

  return (
    <Topic title="Unmatched names" needsAnswer={upload.questions.some(isAboutNames)}>
      {question && <FileQuestion draft={draft} question={question} />}
      <Group gap="sm" mt={question ? 'md' : 0}>
        <Text size="sm" c="dimmed" className={classes.summary}>
          What you match or ignore is remembered for later files. No account is added or renamed.
        </Text>
        {suggested.length > 1 && (
          <Button
            variant="default"
            size="xs"
            onClick={() => change({ placeMatches: [...choices.placeMatches, ...suggested] })}
          >
            Accept {countOf(suggested.length, 'suggestion')}
          </Button>
        )}
      </Group>
      <ShortList
        things="names"
        total={revenue.nameCount}
        aboutTheRest=", which are listed as you settle these"
        lines={revenue.names.map((name) => (
          <NameLine key={name.key} unmatched={name} draft={draft} />
        ))}
      />
    </Topic>
  );
}

function NameLine({ unmatched, draft }: { unmatched: UnmatchedName; draft: Draft }): ReactNode {
  const { key, name, cents, suggestion } = unmatched;
  const match = matchOf(draft, key);
  const label = match ? 'Undo' : 'Ignore';

  return (
    <li>
      <div className={classes.summary}>
        <Text size="sm">{name}</Text>
        <Text size="xs" c="dimmed">
          <Money cents={cents} />
          {match && (match.accountId ? ', matched' : ', ignored')}
        </Text>
      </div>
      {!match && suggestion && (
        <Button
          variant="default"
          size="xs"
          maw="100%"
          onClick={() => setMatch(draft, key, { accountId: suggestion.id })}
        >
          Same as {suggestion.name}
        </Button>
      )}
      <div role="group" aria-label={name} className={classes.match}>
        <RecordSelect
          label="Match to"
          source={ACCOUNT_SOURCE}
          describe={(account) => account.name}
          value={match?.accountId ?? null}
          onChange={(accountId) => setMatch(draft, key, { accountId })}
        />
      </div>
      <Button
        variant="subtle"
        size="xs"
        w={64}
        px={0}
        aria-label={`${label} ${name}`}
        onClick={() => setMatch(draft, key, match ? null : {})}
      >
        {label}
      </Button>
    </li>
  );
}
