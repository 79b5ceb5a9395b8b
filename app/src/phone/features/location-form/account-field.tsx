import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { LocationControl } from '../../../common/location-form.ts';
import { useCan } from '../../hooks/use-session.ts';
import { listAccounts } from '../../store/cache/browse-accounts.ts';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { NewAccountSheet } from '../account-form/new-account-sheet.tsx';
import { SearchSheet } from '../forms/search-sheet.tsx';

/** An account, or company storage. */
export interface AccountChoice {
  id: string | null;
  name: string;
}

export const STORAGE: AccountChoice = { id: null, name: 'Company storage' };

export function AccountField({ control }: { control: LocationControl }): ReactNode {
  const canAddAccount = useCan('editAccounts');
  const { field, fieldState } = useController({ control, name: 'accountId' });
  const [chosenName, setChosenName] = useState<string | null>(null);
  const [sheet, setSheet] = useState<'pick' | 'add' | null>(null);

  function choose(account: AccountChoice): void {
    field.onChange(account.id);
    setChosenName(account.name);
    setSheet(null);
  }

  return (
    <>
      <PickerField
        label="Account"
        value={chosenName}
        placeholder="Choose"
        error={fieldState.error?.message}
        onPress={() => setSheet('pick')}
      />
      {canAddAccount && (
        <Button
          label="New account"
          icon={Plus}
          variant="secondary"
          onPress={() => setSheet('add')}
        />
      )}
      {sheet === 'pick' && (
        <SearchSheet
          title="Account"
          label="Search accounts"
          placeholder="Name or customer number"
          noMatch={{ title: 'No account found', message: 'Try part of its name.' }}
          queryKey={['accountPicker']}
          search={listAccounts}
          firstRow={<ListRow title={STORAGE.name} onPress={() => choose(STORAGE)} />}
          row={(account) =>
            account.active ? (
              <ListRow
                title={account.name}
                detail={account.customerNumber}
                onPress={() => choose(account)}
              />
            ) : null
          }
          onCancel={() => setSheet(null)}
        />
      )}
      {sheet === 'add' && <NewAccountSheet onSaved={choose} onCancel={() => setSheet(null)} />}
    </>
  );
}
