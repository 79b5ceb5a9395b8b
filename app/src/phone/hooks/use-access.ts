import { useEffect, useState } from 'react';
import { useDevice } from '../device/device-context.ts';
import type { Permission } from '../device/device.ts';

/** Asks for a permission, and reads it again on return from Settings. Null until it is known. */
export function useAccess<Access>(
  permission: Permission<Access>,
  { enabled = true } = {},
): Access | null {
  const { onForeground } = useDevice();
  const [access, setAccess] = useState<Access | null>(null);

  useEffect(() => {
    if (!enabled) return;
    void permission.requestAccess().then(setAccess);
    return onForeground(() => void permission.readAccess().then(setAccess));
  }, [permission, enabled, onForeground]);

  return access;
}
