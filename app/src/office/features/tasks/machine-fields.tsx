import { Checkbox, NativeSelect, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import { MAX_ASSETS_PER_TASK, type TaskKind } from '@tracking/domain/schemas/task';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Problem } from '../../ui/problem.tsx';

/** The category and the count hold only while no machine is named. */
export interface MachineChoice {
  assetIds: string[];
  category: string;
  count: string;
}

export const ANY_ONE_MACHINE: MachineChoice = { assetIds: [], category: '', count: '1' };

interface MachineFieldsProps {
  kind: TaskKind;
  locationId: string | null;
  choice: MachineChoice;
  onChange: (choice: MachineChoice) => void;
}

export function MachineFields(props: MachineFieldsProps): ReactNode {
  const { kind, locationId, choice, onChange } = props;
  const categories = useApiQuery('/categories').data?.items ?? [];

  return (
    <>
      {kind !== 'deliver' && locationId !== null && <MachinesAtLocation {...props} />}
      {choice.assetIds.length === 0 && (
        <SimpleGrid cols={2}>
          <TextInput
            type="number"
            label="How many"
            min={1}
            max={MAX_ASSETS_PER_TASK}
            value={choice.count}
            onChange={({ target }) => onChange({ ...choice, count: target.value })}
          />
          <NativeSelect
            label="Category"
            data={[{ value: '', label: 'Any' }, ...categories.map(({ name }) => name)]}
            value={choice.category}
            onChange={({ target }) => onChange({ ...choice, category: target.value })}
          />
        </SimpleGrid>
      )}
    </>
  );
}

function MachinesAtLocation({ locationId, choice, onChange }: MachineFieldsProps): ReactNode {
  const params = { locationId, limit: MAX_ASSETS_PER_TASK };
  const { data, error } = useApiQuery('/assets', { params });
  const machines: NamedAsset[] = data?.items ?? [];

  if (error) return <Problem message={failureOf(error).message} />;
  if (machines.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {data ? 'No machine is assigned to this location.' : 'Loading its machines…'}
      </Text>
    );
  }
  return (
    <Checkbox.Group
      label="Machines"
      description="Select none to ask for a number of them instead."
      value={choice.assetIds}
      onChange={(assetIds) => onChange({ ...choice, assetIds })}
    >
      <Stack gap="sm" mt="xs" p={4} mah={182} style={{ overflowY: 'auto' }}>
        {machines.map(({ id, name, code }) => (
          <Checkbox key={id} value={id} label={`${name} ${code}`} />
        ))}
        {data?.nextCursor && (
          <Text size="sm" c="dimmed">
            There are more. Select those in the asset list.
          </Text>
        )}
      </Stack>
    </Checkbox.Group>
  );
}
