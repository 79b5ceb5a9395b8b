import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listLocationsOf } from '../../store/cache/browse-accounts.ts';
import { listSites } from '../../store/cache/read-sites.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { SearchSheet } from '../forms/search-sheet.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';
import { addressUnder, shortSiteName } from '../locations/site-words.ts';
import type { TaskControl } from './task-form-rules.ts';

const LABEL = 'Where';

interface SiteFieldProps {
  control: TaskControl;
  /** Only this account's locations are on offer. */
  accountId: string | undefined;
}

export function SiteField({ control, accountId }: SiteFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'locationId' });
  const [isPicking, setIsPicking] = useState(false);
  const { data: [site] = [] } = useLocalQuery(['taskSite', field.value], (session) =>
    listSites(session, [field.value]),
  );

  function close(): void {
    setIsPicking(false);
  }

  function choose({ id }: { id: string }): void {
    field.onChange(id);
    close();
  }

  return (
    <>
      <PickerField
        label={LABEL}
        value={site ? shortSiteName(site) : null}
        placeholder="Choose"
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && accountId === undefined && (
        <LocationPicker title={LABEL} near={null} onPick={choose} onCancel={close} />
      )}
      {isPicking && accountId !== undefined && (
        <SearchSheet
          title={LABEL}
          label="Search locations"
          placeholder="Location or address"
          noMatch={{ title: 'No location found', message: "Only this account's are listed." }}
          queryKey={['taskSites', accountId]}
          search={(session, text, limit) => listLocationsOf(session, { accountId, text }, limit)}
          row={(location) =>
            location.active ? (
              <ListRow
                title={location.name}
                subtitle={addressUnder(location.name, location)}
                onPress={() => choose(location)}
              />
            ) : null
          }
          onCancel={close}
        />
      )}
    </>
  );
}
