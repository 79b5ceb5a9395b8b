import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

const CHECK_IT = "Enter your password only if this is your company's server.";

interface ServerNoticeProps {
  serverUrl: string;
  /** A code or a link has named another server than the one that the phone knew. */
  isNew: boolean;
  onChange: () => void;
}

/** Says where the password will go. */
export function ServerNotice({ serverUrl, isNew, onChange }: ServerNoticeProps): ReactNode {
  return (
    <Notice
      tone={isNew ? 'yellow' : 'neutral'}
      title={`Server: ${serverUrl.replace('https://', '')}`}
      message={isNew ? CHECK_IT : null}
    >
      <Button label="Change server" variant="plain" onPress={onChange} />
    </Notice>
  );
}
