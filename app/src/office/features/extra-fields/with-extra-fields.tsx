import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { useState, type ReactNode } from 'react';
import { useExtraFields } from './use-extra-fields.ts';

interface WithExtraFieldsProps {
  recordType: ExtraField['recordType'];
  children: (fields: ExtraField[]) => ReactNode;
}

/** Holds a form back until its extra fields are known, and keeps them the same while it is open. */
export function WithExtraFields({ recordType, children }: WithExtraFieldsProps): ReactNode {
  const latest = useExtraFields(recordType);
  const [first, setFirst] = useState(latest);
  if (first === undefined && latest !== undefined) setFirst(latest);
  return first && children(first);
}
