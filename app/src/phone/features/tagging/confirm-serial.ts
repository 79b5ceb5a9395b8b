import { codeKey } from '@tracking/domain/code';
import type { AssetValues } from '../../../common/asset-form.ts';
import { listBySerial } from '../../store/cache/browse-assets.ts';
import type { Session } from '../../store/session.ts';

/**
 * True unless another asset has a new one's serial and the user backs out. The form's own notice
 * is not enough, since the keyboard may cover it.
 */
export async function confirmSerial(session: Session, values: AssetValues): Promise<boolean> {
  const matches = await listBySerial(session, values.serial ?? '');
  // After a lost reply, the new asset may be in the list itself.
  const other = matches.find(({ code }) => codeKey(code) !== codeKey(values.code));
  if (other === undefined) return true;

  return session.device.confirm({
    title: `Add a second asset with serial ${other.serial}?`,
    message: `${other.name} (${other.code}) has it. If this is that machine, attach the tag to it instead.`,
    confirmLabel: 'Add anyway',
  });
}
