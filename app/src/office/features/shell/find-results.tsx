import { Combobox } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tracking/domain/schemas/page';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import classes from '../../ui/filters.module.css';
import { OptionsNote } from '../../ui/options-note.tsx';
import { accountPath, ASSET_LIST_PATH, assetPath, locationPath } from '../../ui/paths.ts';
import { ownerName } from '../../ui/place-name.ts';
import { RecordOption } from '../../ui/record-options.tsx';

const MATCHES_SHOWN = 3;

interface MatchesProps<Item> {
  label: string;
  page: Page<Item> | undefined;
  listHref: string;
  pathOf: (id: string) => string;
  detailOf: (item: Item) => ReactNode;
}

/** The first few assets, accounts and locations that match. An option's value is its address. */
export function FindResults({ q }: { q: string }): ReactNode {
  const params = { q, limit: MATCHES_SHOWN };
  const assets = useApiQuery('/assets', { params });
  const accounts = useApiQuery('/accounts', { params });
  const locations = useApiQuery('/locations', { params: { ...params, active: true } });

  const note = noteOn([assets, accounts, locations]);
  return (
    <>
      <Combobox.Options aria-label="Matches">
        <Matches
          label="Assets"
          page={assets.data}
          listHref={hrefOf(ASSET_LIST_PATH, { q })}
          pathOf={assetPath}
          detailOf={(asset) => `${asset.code} · ${asset.accountName ?? asset.locationName}`}
        />
        <Matches
          label="Accounts"
          page={accounts.data}
          listHref={hrefOf('/accounts', { q })}
          pathOf={accountPath}
          detailOf={(account) => account.customerNumber}
        />
        <Matches
          label="Locations"
          page={locations.data}
          listHref={hrefOf('/locations', { q })}
          pathOf={locationPath}
          detailOf={ownerName}
        />
      </Combobox.Options>
      <OptionsNote note={note} />
    </>
  );
}

function Matches<Item extends { id: string; name: string }>({
  label,
  page,
  listHref,
  pathOf,
  detailOf,
}: MatchesProps<Item>): ReactNode {
  if (page === undefined || page.items.length === 0) return null;
  return (
    <Combobox.Group label={label}>
      {page.items.map((item) => (
        <RecordOption
          key={item.id}
          value={pathOf(item.id)}
          name={item.name}
          detail={detailOf(item)}
        />
      ))}
      {page.nextCursor !== null && (
        <Combobox.Option value={listHref} className={classes.option} c="var(--accent)">
          All matching {label.toLowerCase()}
        </Combobox.Option>
      )}
    </Combobox.Group>
  );
}

function noteOn(searches: UseQueryResult<Page<unknown>>[]): string | null {
  const error = searches.find((search) => search.error)?.error;
  if (error) return failureOf(error).message;
  if (searches.some(({ data }) => data === undefined)) return 'Loading…';
  return searches.every(({ data }) => data?.items.length === 0) ? 'Nothing matches.' : null;
}
