import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import type { RecordForm } from '../../../common/use-record-form.ts';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import type { CacheReply } from '../../store/cache-replies.ts';
import { Button } from '../../ui/button.tsx';
import { MarkedFieldContext } from '../../ui/field.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useScrollToMarkedField } from './use-scroll-to-marked-field.ts';

export interface FormProps<Values extends FieldValues, Saved> extends RecordForm<Values, Saved> {
  cacheReply: CacheReply<NoInfer<Saved>>;
  onSaved: (record: Saved) => void;
  saveLabel?: string;
  /** The fields. */
  children: ReactNode;
}

/** What went wrong shows beside Save, since the field at fault may be out of sight. */
export function FormBody<Values extends FieldValues, Saved>({
  form,
  save,
  cacheReply,
  onSaved,
  saveLabel = 'Save',
  children,
}: FormProps<Values, Saved>): ReactNode {
  const session = useSession();
  const isOnline = useSessionState((state) => state.isOnline);
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { scrollRef, markField } = useScrollToMarkedField(isSubmitting);
  const hasErrors = Object.keys(errors).length > 0;

  async function finish(record: Saved): Promise<void> {
    await cacheReply(session, record);
    await session.refresh();
    session.device.announce('Saved');
    onSaved(record);
  }

  const footer = (
    <>
      {hasErrors && (
        <Notice tone="red" title={errors.root?.message ?? 'Not saved. Check the marked fields.'} />
      )}
      {!hasErrors && !isOnline && (
        <Notice tone="neutral" title="Offline. Saving needs a connection." />
      )}
      <Button label={saveLabel} large busy={isSubmitting} onPress={() => void save(finish)} />
    </>
  );
  return (
    <Screen scrolls scrollRef={scrollRef} footer={footer}>
      <MarkedFieldContext value={markField}>{children}</MarkedFieldContext>
    </Screen>
  );
}
