import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useDevice } from '../../device/device-context.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { DISCARD_QUESTION } from './discard-question.ts';
import { FormBody, type FormProps } from './form-body.tsx';

/** A form on top of another, which keeps its input and gets the new record. */
export function FormSheet<Values extends FieldValues, Saved>({
  title,
  onCancel,
  ...body
}: FormProps<Values, Saved> & { title: string; onCancel: () => void }): ReactNode {
  const { confirm } = useDevice();
  const { isDirty } = useFormState({ control: body.form.control });

  async function cancel(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onCancel();
  }

  return (
    <Sheet title={title} onCancel={() => void cancel()}>
      <FormBody {...body} />
    </Sheet>
  );
}
