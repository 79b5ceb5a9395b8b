import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ChangePasswordSheet } from './change-password-sheet.tsx';

export function ChangePasswordButton(): ReactNode {
  const [step, setStep] = useState<'closed' | 'open' | 'changed'>('closed');

  return (
    <>
      {step === 'changed' && (
        <Notice
          tone="neutral"
          title="Password changed"
          message="You are signed out everywhere but on this phone."
        />
      )}
      <Button label="Change password" variant="secondary" onPress={() => setStep('open')} />
      {step === 'open' && (
        <ChangePasswordSheet
          onChanged={() => setStep('changed')}
          onCancel={() => setStep('closed')}
        />
      )}
    </>
  );
}
