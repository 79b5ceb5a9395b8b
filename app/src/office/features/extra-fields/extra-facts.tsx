import { describeExtra } from '@tracking/domain/extra-words';
import type { ExtraField, ExtraValues } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import { Fact } from '../../ui/facts.tsx';
import { useExtraFields } from './use-extra-fields.ts';

interface ExtraFactsProps {
  recordType: ExtraField['recordType'];
  record: { extra: ExtraValues };
}

export function ExtraFacts({ recordType, record }: ExtraFactsProps): ReactNode {
  const fields = useExtraFields(recordType) ?? [];
  return describeExtra(fields, record).map(({ id, name, words }) => (
    <Fact key={id} label={name}>
      {words}
    </Fact>
  ));
}
