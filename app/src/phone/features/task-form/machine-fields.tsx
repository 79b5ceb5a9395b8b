import type { Category } from '@tracking/domain/schemas/category';
import { MAX_ASSETS_PER_TASK } from '@tracking/domain/schemas/task';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listMatchingAssets, type AssetScope } from '../../store/cache/browse-assets.ts';
import { listAssetsById } from '../../store/cache/read-assets.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/choice-field.tsx';
import { Field } from '../../ui/field.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { SearchSheet } from '../forms/search-sheet.tsx';
import { NamedMachine } from './named-machine.tsx';
import type { TaskControl } from './task-form-rules.ts';

interface MachineFieldsProps {
  control: TaskControl;
  categories: Category[];
}

/** The machines by name or, while none is named, a number of them from a category. */
export function MachineFields({ control, categories }: MachineFieldsProps): ReactNode {
  const assetIds = useWatch({ control, name: 'assetIds' });
  const { field: category } = useController({ control, name: 'category' });

  return (
    <>
      <NamedMachinesField control={control} />
      {assetIds.length === 0 && categories.length > 0 && (
        <ChoiceField
          label="Or any of a category"
          choices={categories.map(({ name }) => ({ value: name, label: name }))}
          noneLabel="Any category"
          value={category.value}
          onChange={category.onChange}
        />
      )}
      {assetIds.length === 0 && (
        <FormField control={control} name="count" label="How many" inputMode="numeric" />
      )}
    </>
  );
}

function NamedMachinesField({ control }: { control: TaskControl }): ReactNode {
  const [kind, locationId] = useWatch({ control, name: ['kind', 'locationId'] });
  const { field, fieldState } = useController({ control, name: 'assetIds' });
  const [isPicking, setIsPicking] = useState(false);
  const ids = field.value;
  const isDelivery = kind === 'deliver';
  const scope: AssetScope = isDelivery
    ? { of: 'account', id: null }
    : { of: 'location', id: locationId };

  const { data: named = [] } = useLocalQuery(['taskMachines', ids], (session) =>
    listAssetsById(session, ids),
  );
  const { data: atSite = [] } = useLocalQuery(['taskSiteMachines', scope], async (session) =>
    isDelivery
      ? []
      : listMatchingAssets(session, { scope, text: '', status: null }, MAX_ASSETS_PER_TASK + 1),
  );
  const offersAll =
    atSite.length <= MAX_ASSETS_PER_TASK && atSite.some(({ id }) => !ids.includes(id));

  function add(id: string): void {
    setIsPicking(false);
    field.onChange([...ids, id]);
  }

  return (
    <Field label="Machines" error={fieldState.error?.message}>
      {named.map((asset) => (
        <NamedMachine
          key={asset.id}
          asset={asset}
          onRemove={() => field.onChange(named.map(({ id }) => id).filter((id) => id !== asset.id))}
        />
      ))}
      <ButtonRow>
        <Button
          label="Name a machine"
          icon={Plus}
          variant="secondary"
          grows
          onPress={() => setIsPicking(true)}
        />
        {offersAll && (
          <Button
            label={`Everything here (${atSite.length})`}
            variant="secondary"
            grows
            onPress={() => field.onChange(atSite.map(({ id }) => id))}
          />
        )}
      </ButtonRow>
      {isPicking && (
        <SearchSheet
          title="Name a machine"
          label="Search machines"
          placeholder="Name, code or serial"
          noMatch={{
            title: 'No machine found',
            message: isDelivery
              ? 'A delivery is of machines in storage or in a van.'
              : 'Only the machines at the chosen location are listed.',
          }}
          queryKey={['taskMachinePicker', scope]}
          search={(session, text, limit) =>
            listMatchingAssets(session, { scope, text, status: null }, limit)
          }
          row={(asset) =>
            ids.includes(asset.id) ? null : (
              <ListRow
                title={asset.name}
                subtitle={isDelivery ? `${asset.code} · ${asset.locationName}` : asset.code}
                onPress={() => add(asset.id)}
              />
            )
          }
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
