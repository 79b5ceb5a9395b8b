import { describeExtra } from '@tracking/domain/extra-words';
import type { ExtraField, ExtraValues } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listExtraFields } from '../../store/cache/read-definitions.ts';
import { Figure } from '../../ui/figure.tsx';

interface ExtraFiguresProps {
  recordType: ExtraField['recordType'];
  /** A record that an older version of the app downloaded has no `extra`. */
  record: { extra?: ExtraValues };
}

export function ExtraFigures({ recordType, record: { extra = {} } }: ExtraFiguresProps): ReactNode {
  const { data: fields = [] } = useLocalQuery(['extra-fields', recordType], (session) =>
    listExtraFields(session, recordType),
  );
  return describeExtra(fields, { extra }).map(({ id, name, words }) => (
    <Figure key={id} name={name} value={words} />
  ));
}
