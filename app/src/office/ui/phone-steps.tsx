import { Button, CopyButton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useServerAddress } from '../store/server.ts';
import classes from './phone-steps.module.css';

/** How the member with this e-mail address gets to a first scan. */
export function PhoneSteps({ email }: { email: string }): ReactNode {
  const serverAddress = useServerAddress();

  return (
    <ol className={classes.steps}>
      <li>Open the Asset Tracking app on your phone.</li>
      <li>
        Give it this server address:
        <div className={classes.address}>
          <Text component="code" ff="monospace" size="sm" miw={0}>
            {serverAddress}
          </Text>
          {/* Browsers offer no clipboard over plain http. */}
          {window.isSecureContext && (
            <CopyButton value={serverAddress}>
              {({ copied, copy }) => (
                <Button variant="default" size="compact-sm" fz="xs" flex="none" onClick={copy}>
                  {copied ? 'Copied' : 'Copy'}
                </Button>
              )}
            </CopyButton>
          )}
        </div>
      </li>
      <li>
        Sign in as <strong>{email}</strong> and scan a sticker.
      </li>
    </ol>
  );
}
