import { Button, Checkbox, Text } from '@mantine/core';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { ImportChoices, UnknownPlace } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { ownerName } from '../../ui/place-name.ts';
import { LocationSelect, RecordSelect } from '../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
import classes from './preview.module.css';
import { Topic } from './topic.tsx';
import { hasUnsettledPlaces } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

const SHOWN_AT_FIRST = 4;

type PlaceMatch = ImportChoices['placeMatches'][number];

export function PlaceChoices({ draft }: { draft: Draft }): ReactNode {
  const { kind, unknownPlaces, unknownPlaceCount } = draft.upload;
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? unknownPlaces : unknownPlaces.slice(0, SHOWN_AT_FIRST);
  const hiddenCount = unknownPlaceCount - shown.length;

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
      <ul className={classes.places}>
        {shown.map((place) => (
          <PlaceLine key={place.key} place={place} draft={draft} />
        ))}
      </ul>
      {hiddenCount > 0 && !showsAll && (
        <Button variant="default" size="xs" mt="sm" onClick={() => setShowsAll(true)}>
          Show more places
        </Button>
      )}
      {hiddenCount > 0 && showsAll && (
        <Text size="sm" c="dimmed" mt="sm">
          And {hiddenCount.toLocaleString()} more, which are created or rejected along with these.
        </Text>
      )}
    </Topic>
  );
}

function PlaceLine({ place, draft }: { place: UnknownPlace; draft: Draft }): ReactNode {
  const { key, missing, accountName, locationName, rowCount } = place;
  const { placeMatches, createPlaces } = draft.choices;
  const match = placeMatches.find((candidate) => candidate.key === key);
  const otherMatches = placeMatches.filter((candidate) => candidate !== match);
  const name = locationName === null ? ownerName(place) : fullPlaceName(accountName, locationName);
  const outcomeIfUnmatched = createPlaces ? `new ${missing}` : `rejected, no such ${missing}`;

  function matchTo(record: Omit<PlaceMatch, 'key'>): void {
    draft.change({ placeMatches: [...otherMatches, { key, ...record }] });
  }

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
          onClick={() => draft.change({ placeMatches: otherMatches })}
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
            onChange={(accountId) => matchTo({ accountId })}
          />
        ) : (
          <LocationSelect
            label="Match to"
            value={match?.locationId ?? null}
            onChange={(locationId) => matchTo({ locationId })}
          />
        )}
      </div>
    </li>
  );
}
