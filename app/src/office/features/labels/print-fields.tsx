import { Group, NativeSelect, Radio, Stack, Text } from '@mantine/core';
import { labelsPerSheet, STOCK_IDS, STOCKS } from '@tracking/domain/label-stocks';
import { labelKindSchema, SYMBOLOGY_NAMES } from '@tracking/domain/schemas/label';
import Printer from 'lucide-react/icons/printer';
import type { ReactNode } from 'react';
import { SheetPicker } from './sheet-picker.tsx';
import type { PrintChoice } from './use-print-options.ts';

const STOCK_CHOICES = STOCK_IDS.map((id) => ({
  value: id,
  label: `${STOCKS[id].name} · ${STOCKS[id].description}`,
}));

interface PrintFieldsProps extends PrintChoice {
  /** How many labels will be printed, once that is known. */
  count: number | undefined;
  /** The fields that say what to print. */
  children?: ReactNode;
}

export function PrintFields({ options, change, count, children }: PrintFieldsProps): ReactNode {
  const stock = STOCKS[options.stock];
  const { shape } = labelKindSchema;

  return (
    <Group align="flex-start" gap="xl">
      <Stack gap="md" flex="1 1 18rem" miw={0}>
        {children}
        <NativeSelect
          label="Sheet or roll"
          data={STOCK_CHOICES}
          data-autofocus
          value={options.stock}
          onChange={({ target }) => change({ stock: shape.stock.parse(target.value) })}
        />
        <Radio.Group
          label="Barcode"
          value={options.symbology}
          onChange={(value) => change({ symbology: shape.symbology.parse(value) })}
        >
          <Stack gap="sm" mt="xs">
            <Radio
              value="qr"
              label={SYMBOLOGY_NAMES.qr}
              description="Best for phones, and still scans when scuffed."
            />
            <Radio
              value="code128"
              label={SYMBOLOGY_NAMES.code128}
              description="For laser scanners. Short codes only."
            />
          </Stack>
        </Radio.Group>
        <Group gap="sm" wrap="nowrap" px="md" py="sm" bdrs="sm" bg="var(--surface-muted)">
          <Printer size={16} />
          <Text size="sm" flex={1}>
            <strong>Print at 100%</strong> (“Actual size”). “Fit to page” shifts the print off the
            labels.
          </Text>
        </Group>
      </Stack>
      {labelsPerSheet(stock) > 1 && (
        <SheetPicker
          stock={stock}
          firstPosition={options.firstPosition}
          count={count}
          onChange={(firstPosition) => change({ firstPosition })}
        />
      )}
    </Group>
  );
}
