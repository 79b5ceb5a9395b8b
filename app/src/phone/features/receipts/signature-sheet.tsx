import { zodResolver } from '@hookform/resolvers/zod';
import { wholeAddress } from '@tracking/domain/address';
import { fullPlaceName } from '@tracking/domain/place-name';
import { receiptAddresses } from '@tracking/domain/receipts';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import {
  newReceiptSchema,
  type NewReceiptLine,
  type Signature,
} from '@tracking/domain/schemas/receipt';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCameraInSheet } from '../../hooks/use-camera-turn.ts';
import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { usePosition } from '../../hooks/use-position.ts';
import { useSaveOnce } from '../../hooks/use-save-once.ts';
import { useSession } from '../../hooks/use-session.ts';
import { findAccount } from '../../store/cache/browse-accounts.ts';
import { recordReceipt } from '../../store/receipts/record-receipt.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';
import { ReceiptLines } from './receipt-lines.tsx';
import { SignaturePad } from './signature-pad.tsx';
import { hasLine, thinned } from './strokes.ts';

const signerSchema = z.object({ signerName: newReceiptSchema.shape.signerName });

const DISCARD_QUESTION = {
  title: 'Discard this receipt?',
  message: 'The name and the signature have not been saved.',
  confirmLabel: 'Discard',
};

interface SignatureSheetProps {
  site: NamedLocation;
  lines: NewReceiptLine[];
  /** Machines that were not scanned. One switch puts them on the receipt. */
  unscanned?: NewReceiptLine[];
  onClose: () => void;
}

export function SignatureSheet({ onClose, ...opened }: SignatureSheetProps): ReactNode {
  const session = useSession();
  // Fixed when the sheet opens, so that no download changes what the signer is reading.
  const [{ site, lines, unscanned = [], terms }] = useState(() => ({
    ...opened,
    terms: session.state.getState().company.loanTerms ?? null,
  }));
  const addresses = useAddresses(site);
  const { fix } = usePosition();
  const isKeyboardOpen = useIsKeyboardOpen();
  const form = useForm({ resolver: zodResolver(signerSchema), defaultValues: { signerName: '' } });
  const [strokes, setStrokes] = useState<Signature>([]);
  const [mail, setMail] = useState(false);
  const [hasUnscanned, setHasUnscanned] = useState(lines.length === 0);
  const { save, isBusy, error } = useSaveOnce<void>(finish);
  // Otherwise a sticker in view of the camera under the sheet would open its card.
  useCameraInSheet();

  const listed = hasUnscanned ? [...lines, ...unscanned] : lines;
  const lacksSignature = form.formState.isSubmitted && !hasLine(strokes);

  const submit = form.handleSubmit(({ signerName }) => {
    if (!hasLine(strokes)) return;
    const { id: locationId, accountName, name: locationName } = site;
    const shownPlace = { accountName, locationName, address: wholeAddress(site) };
    const signed = { signerName, signature: thinned(strokes), mail };
    const draft = { locationId, shownPlace, lines: listed, terms, ...signed };
    save(() => recordReceipt(session, draft, fix));
  });

  function finish(): void {
    session.device.announce('Receipt saved');
    onClose();
  }

  function switchUnscanned(isOn: boolean): void {
    setHasUnscanned(isOn);
    // The signature was given for the other list.
    setStrokes([]);
  }

  async function cancel(): Promise<void> {
    const isBlank = strokes.length === 0 && form.getValues('signerName') === '';
    if (isBlank || (await session.device.confirm(DISCARD_QUESTION))) onClose();
  }

  const footer = (
    <>
      {error && <WriteFailedNotice title="The receipt was not saved" />}
      {lacksSignature && <Notice tone="red" title="Sign in the box first." />}
      <SignaturePad strokes={strokes} onChange={setStrokes} hasError={lacksSignature} />
      <ButtonRow>
        <Button label="Clear" variant="plain" onPress={() => setStrokes([])} />
        <Button label="Save receipt" large grows busy={isBusy} onPress={() => void submit()} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title="Get signature" isFullScreen onCancel={() => void cancel()}>
      {/* With the keyboard open, a small phone has no room for both the pad and the name. */}
      <Screen footer={!isKeyboardOpen && footer}>
        <ReceiptLines lines={listed} terms={terms}>
          <Text variant="strong">{fullPlaceName(site.accountName, site.name)}</Text>
          <FormField
            control={form.control}
            name="signerName"
            label="Signer's name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          {addresses.length > 0 && (
            <SwitchRow
              label={`Mail a copy to ${addresses.join(', ')}`}
              value={mail}
              onChange={setMail}
            />
          )}
          {lines.length > 0 && unscanned.length > 0 && (
            <SwitchRow
              label={`Include ${unscanned.length.toLocaleString()} not scanned on this visit`}
              value={hasUnscanned}
              onChange={switchUnscanned}
            />
          )}
        </ReceiptLines>
      </Screen>
    </Sheet>
  );
}

function useAddresses(site: NamedLocation): string[] {
  const { accountId } = site;
  const { data: account = null } = useLocalQuery(['receiptAccount', accountId], async (session) =>
    accountId === null ? null : findAccount(session, accountId),
  );
  return receiptAddresses(site, account);
}
