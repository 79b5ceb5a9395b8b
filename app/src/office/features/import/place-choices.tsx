import { Button, Checkbox, Text } from '@mantine/core';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { UnknownPlace } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { ownerName } from '../../ui/place-name.ts';
import { LocationSelect, RecordSelect } from '../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
import { matchOf, setMatch } from './place-matches.ts';
import classes from './preview.module.css';
import { ShortList } from './short-list.tsx';
import { Topic } from './topic.tsx';
import { hasUnsettledPlaces } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

export function PlaceChoices({ draft }: { draft: Draft }): ReactNode {
  const { kind, unknownPlaces, unknownPlaceCount } = draft.upload;

  return (
    <Topic title="Places" needsAnswer={hasUnsettledPlaces(draft.upload)}>
      <Checkbox
        label={
          kind === 'locations' ? 'Create these accounts' : 'Create these accounts and locations'
        }
        description={`The file names ${countOf(unknownPlaceCount, 'place')} that you do not have. If one is only spelled differently, match it to yours.`}
        checked={draft.choices.createPlaces}
        onChange={({ target }) => draft.change({ createPlaces: target.checked })}
      />
      <ShortList
        things="places"
        total={unknownPlaceCount}
        aboutTheRest=", which are created or rejected along with these"
        lines={unknownPlaces.map((place) => (
          <PlaceLine key={place.key} place={place} draft={draft} />
        ))}
      />
    </Topic>
  );
}

function PlaceLine({ place, draft }: { place: UnknownPlace; draft: Draft }): ReactNode {
  const { key, missing, accountName, locationName, rowCount } = place;
  const { createPlaces } = draft.choices;
  const match = matchOf(draft, key);
  const name = locationName === null ? ownerName(place) : fullPlaceName(accountName, locationName);
  const outcomeIfUnmatched = createPlaces ? `new ${missing}` : `rejected, no such ${missing}`;

  return (
    <li>
      <div className={classes.summary}>
        <Text size="sm">{name}</Text>
        <Text size="xs" c="dimmed">
          {countOf(rowCount, 'row')}: {match ? 'matched' : outcomeIfUnmatched}
        </Text>
      </div>
      {match && (
        <Button
          variant="subtle"
          size="xs"
          aria-label={`Unmatch ${name}`}
          onClick={() => setMatch(draft, key, null)}
        >
          Unmatch
        </Button>
      )}
      <div role="group" aria-label={name} className={classes.match}>
        {missing === 'account' ? (
          <RecordSelect
            label="Match to"
            source={{ ...ACCOUNT_SOURCE, params: { active: true } }}
            describe={(account) => account.name}
            value={match?.accountId ?? null}
            onChange={(accountId) => setMatch(draft, key, { accountId })}
          />
        ) : (
          <LocationSelect
            label="Match to"
            value={match?.locationId ?? null}
            onChange={(locationId) => setMatch(draft, key, { locationId })}
          />
        )}
      </div>
    </li>
  );
}
