import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { searchStorage } from '../../store/cache/read-locations.ts';
import { saveMyVan } from '../../store/my-van.ts';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';
import { SearchSheet } from '../forms/search-sheet.tsx';
import { LocationRow } from '../locations/location-row.tsx';

/** Asks where the member takes broken assets, and remembers the answer. */
export function VanPicker({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const choice = useMutation({
    mutationFn: ({ id }: { id: string }) => saveMyVan(session, id),
    onSuccess: onClose,
  });
  const failure = <WriteFailedNotice title="That choice was not saved" />;

  return (
    <SearchSheet
      title="My van or storage"
      label="Search vans and storage"
      placeholder="Name or address"
      noMatch={{
        title: 'No van or storage found',
        message: 'The office can add one, as a location with no account.',
      }}
      queryKey={['vanPicker']}
      search={searchStorage}
      row={(location) => <LocationRow location={location} from={null} onPress={choice.mutate} />}
      firstRow={choice.isError ? failure : undefined}
      onCancel={onClose}
    />
  );
}
