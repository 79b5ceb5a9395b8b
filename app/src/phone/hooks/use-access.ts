import { useEffect, useState } from 'react';
import { useDevice } from '../device/device-context.ts';
import type { Permission } from '../device/device.ts';

/** Asks for a permission, and reads it again whenever it may have changed. Null until it is known. */
export function useAccess<Access>(
  permission: Permission<Access>,
  { enabled = true } = {},
): Access | null {
  const { onFocus } = useDevice();
  const [access, setAccess] = useState<Access | null>(null);

  useEffect(() => {
    if (!enabled) return;
    void permission.requestAccess().then(setAccess);
    return onFocus(() => void permission.readAccess().then(setAccess));
  }, [permission, enabled, onFocus]);

  return access;
}
