import { Radio, SimpleGrid } from '@mantine/core';
import { IMPORT_KINDS, type ImportKind } from '@tracking/domain/import/fields';
import type { ReactNode } from 'react';
import { KINDS } from './kinds.ts';
import classes from './upload.module.css';

interface KindChoiceProps {
  kind: ImportKind;
  onChange: (kind: ImportKind) => void;
}

export function KindChoice({ kind, onChange }: KindChoiceProps): ReactNode {
  return (
    <Radio.Group label="What is it a list of?" value={kind} onChange={onChange}>
      <SimpleGrid cols={{ base: 1, sm: 2, lg: 4 }} spacing="sm">
        {IMPORT_KINDS.map((option) => (
          <Radio
            key={option}
            value={option}
            label={KINDS[option].label}
            description={KINDS[option].advice}
            className={classes.kind}
          />
        ))}
      </SimpleGrid>
    </Radio.Group>
  );
}
