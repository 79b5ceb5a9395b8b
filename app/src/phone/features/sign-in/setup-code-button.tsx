import type { SignInDetails } from '@tracking/domain/sign-in-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { SetupCodeSheet } from './setup-code-sheet.tsx';

interface SetupCodeButtonProps {
  onRead: (details: SignInDetails) => void;
}

export function SetupCodeButton({ onRead }: SetupCodeButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function finish(details: SignInDetails): void {
    setIsOpen(false);
    onRead(details);
  }

  return (
    <>
      <Button label="Scan set-up code" icon={QrCode} variant="secondary" onPress={open} />
      {isOpen && <SetupCodeSheet onRead={finish} onCancel={() => setIsOpen(false)} />}
    </>
  );
}
