import { NativeSelect, Text } from '@mantine/core';
import type { TaskKind, TaskSites } from '@tracking/domain/schemas/task';
import { TASK_NOUNS } from '@tracking/domain/task-words';
import { KINDS_FOR_ANY_MACHINE, TASK_KINDS } from '@tracking/domain/tasks';
import { useState, type ReactNode } from 'react';
import { createId } from '../../../common/record-saver.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { LocationSelect } from '../../ui/record-select.tsx';
import { ChosenCodes, nameOf } from '../assets/chosen-assets.tsx';
import { ANY_ONE_MACHINE, MachineFields } from './machine-fields.tsx';
import { NO_PLAN, PlanFields, problemBesidePlan } from './plan-fields.tsx';
import { sendTask, type TaskOrigin, type TaskValues } from './send-task.ts';

export const KIND_CHOICES = TASK_KINDS.map((kind) => ({ value: kind, label: TASK_NOUNS[kind] }));
const ANY_MACHINE_CHOICES = KIND_CHOICES.filter(({ value }) =>
  KINDS_FOR_ANY_MACHINE.includes(value),
);

interface NewTaskDialogProps extends TaskOrigin {
  firstKind?: TaskKind;
  onClose: () => void;
}

export function NewTaskDialog({
  firstKind = 'pickUp',
  onClose,
  ...origin
}: NewTaskDialogProps): ReactNode {
  const { account, location, assets } = origin;
  const save = useSave(onClose);
  const [values, setValues] = useState<TaskValues>(() => ({
    id: createId(),
    kind: firstKind,
    locationId: location?.id ?? null,
    machines: ANY_ONE_MACHINE,
    plan: NO_PLAN,
  }));
  const { kind, locationId, machines, plan } = values;
  // Any task for given machines but a delivery is wherever they are.
  const asksWhere = assets ? kind === 'deliver' : !account && !location;

  /** The machines that were ticked are not those of another location, or of a delivery. */
  function changeWhatOrWhere(changes: Partial<TaskValues>): void {
    const keepsTicks = changes.locationId === undefined && changes.kind !== 'deliver';
    const assetIds = keepsTicks ? machines.assetIds : [];
    setValues({ ...values, ...changes, machines: { ...machines, assetIds } });
  }

  return (
    <Dialog
      title={titleOf(origin)}
      submitLabel={account ? 'Ask for the pickup' : 'Add task'}
      isSubmitting={save.isPending}
      problem={problemBesidePlan(save.failure)}
      onSubmit={() => save.run((api) => sendTask(api, origin, values))}
      onClose={onClose}
    >
      {account ? (
        <Text size="sm">Each site gets a task that names the machines that are there now.</Text>
      ) : (
        <NativeSelect
          label="Ask for"
          data={assets ? KIND_CHOICES : ANY_MACHINE_CHOICES}
          data-autofocus
          value={kind}
          onChange={({ target }) => changeWhatOrWhere({ kind: target.value as TaskKind })}
        />
      )}
      {assets && <ChosenCodes assets={assets} />}
      {asksWhere && (
        <LocationSelect
          label={kind === 'deliver' ? 'Deliver to' : 'Location'}
          value={locationId}
          onChange={(id) => changeWhatOrWhere({ locationId: id })}
        />
      )}
      {!account && !assets && (
        <MachineFields
          kind={kind}
          locationId={locationId}
          choice={machines}
          onChange={(choice) => setValues({ ...values, machines: choice })}
        />
      )}
      <PlanFields
        kind={kind}
        sites={sitesOf(origin, values)}
        plan={plan}
        failure={save.failure}
        onChange={(changed) => setValues({ ...values, plan: changed })}
      />
    </Dialog>
  );
}

function sitesOf({ account, assets }: TaskOrigin, { kind, locationId }: TaskValues): TaskSites {
  if (account) return { accountId: account.id };
  if (assets && kind !== 'deliver') return { assetIds: assets.map(({ id }) => id) };
  return { locationId: locationId ?? undefined };
}

function titleOf({ account, location, assets }: TaskOrigin): string {
  if (account) return `Pick up everything at ${account.name}`;
  if (location) return `New task at ${location.name}`;
  return assets ? `New task for ${nameOf(assets)}` : 'New task';
}
