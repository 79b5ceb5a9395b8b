import { Button, CopyButton, Group, Text } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { PhoneSetup } from '@tracking/domain/schemas/phone-setup';
import type { ReactNode } from 'react';
import { useServerAddress } from '../store/server.ts';
import { useSignedIn } from '../store/signed-in.tsx';
import { useApiQuery } from '../store/use-api-query.ts';
import classes from './phone-steps.module.css';
import { Failed, Loading } from './states.tsx';

/** How the signed-in member gets to a first scan. */
export default function PhoneSteps(): ReactNode {
  const { member } = useSignedIn().session;
  const serverUrl = useServerAddress();
  const { data: setup, error } = useApiQuery('/phone-setup', { params: { serverUrl } });
  if (!setup) return error ? <Failed title="The steps did not load" error={error} /> : <Loading />;

  return (
    <ol className={classes.steps}>
      <li>
        Install the app on your phone.
        <InstallLinks setup={setup} />
        <Text size="sm" c="dimmed" mt="xs">
          On Android, a scan gets its position only with Google Play services.
        </Text>
      </li>
      <li>
        In the app, tap <strong>Scan set-up code</strong>.
        <img className={classes.code} src={setup.qrCode} alt="Your set-up code" />
        <Button component="a" href={setup.signInLink} variant="default" size="xs">
          On this phone? Open the app
        </Button>
      </li>
      <li>
        Check that the app shows this server, or type it in:
        <ServerAddress address={serverUrl} />
      </li>
      <li>
        Sign in as <strong>{member.email}</strong> and scan a sticker.
      </li>
    </ol>
  );
}

function InstallLinks({ setup }: { setup: PhoneSetup }): ReactNode {
  const { member } = useSignedIn().session;
  const { iosInstallUrl, androidInstallUrl } = setup;
  if (iosInstallUrl === null && androidInstallUrl === null) {
    return can(member, 'administer')
      ? ' Add its install links in Settings, and your staff get them here.'
      : ' Ask your administrator where to get it.';
  }
  return (
    <Group gap="sm" mt="sm">
      {iosInstallUrl !== null && <InstallLink label="Get it for iPhone" url={iosInstallUrl} />}
      {androidInstallUrl !== null && (
        <InstallLink label="Get it for Android" url={androidInstallUrl} />
      )}
    </Group>
  );
}

/** In a new tab, so that the steps are still there afterwards. */
function InstallLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Button component="a" href={url} target="_blank" rel="noreferrer" size="xs">
      {label}
    </Button>
  );
}

function ServerAddress({ address }: { address: string }): ReactNode {
  return (
    <div className={classes.address}>
      <Text component="code" ff="monospace" size="sm" miw={0}>
        {address}
      </Text>
      {/* Browsers offer no clipboard over plain http. */}
      {window.isSecureContext && (
        <CopyButton value={address}>
          {({ copied, copy }) => (
            <Button variant="default" size="compact-sm" fz="xs" flex="none" onClick={copy}>
              {copied ? 'Copied' : 'Copy'}
            </Button>
          )}
        </CopyButton>
      )}
    </div>
  );
}
