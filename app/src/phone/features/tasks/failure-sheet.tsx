import { zodResolver } from '@hookform/resolvers/zod';
import { newTaskFailureSchema, type Task } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSaveOnce } from '../../hooks/use-save-once.ts';
import { useSession } from '../../hooks/use-session.ts';
import { recordTaskFailure } from '../../store/tasks/record-task-failure.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';
import { DISCARD_QUESTION } from '../forms/discard-question.ts';

const USUAL_REASONS = [
  'The site was closed',
  'The customer said no',
  'The machine was not there',
  'No machine or part with me',
];

const reasonSchema = newTaskFailureSchema.pick({ reason: true });

/** Takes the reason why a task could not be done. It needs no signal. */
export function FailureSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const session = useSession();
  const { confirm, announce } = session.device;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const isBlank = useWatch({ control, name: 'reason' }) === '';
  const { save, isBusy, error } = useSaveOnce(() => {
    announce('Saved');
    onClose();
  });
  const submit = handleSubmit(({ reason }) =>
    save(() => recordTaskFailure(session, task.id, reason)),
  );

  async function cancel(): Promise<void> {
    if (isBlank || (await confirm(DISCARD_QUESTION))) onClose();
  }

  const footer = (
    <>
      {error && <WriteFailedNotice title="That report was not saved" />}
      <Button label="Tell the office" large busy={isBusy} onPress={() => void submit()} />
    </>
  );

  return (
    <Sheet title="Could not do it" onCancel={() => void cancel()}>
      <Screen scrolls footer={footer}>
        <Text variant="title">{describeTask(task)}</Text>
        <FormField control={control} name="reason" label="Why not?" multiline />
        {isBlank && (
          <ButtonRow>
            {USUAL_REASONS.map((reason) => (
              <Button
                key={reason}
                label={reason}
                variant="secondary"
                grows
                onPress={() => setValue('reason', reason, { shouldValidate: true })}
              />
            ))}
          </ButtonRow>
        )}
      </Screen>
    </Sheet>
  );
}
