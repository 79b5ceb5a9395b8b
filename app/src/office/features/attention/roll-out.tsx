import { Group, Progress, Text } from '@mantine/core';
import type { RollOutProgress } from '@tracking/domain/schemas/attention';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';

/** How much of the company's equipment has been scanned at least once. */
export function RollOut({ progress }: { progress: RollOutProgress }): ReactNode {
  const { scannedCount, assetCount } = progress;
  if (assetCount === 0) return null;
  // Rounded down, so that 100% means every one.
  const percent = Math.floor((100 * scannedCount) / assetCount);

  return (
    <div>
      <Group justify="space-between" mb="xs">
        <Text size="sm">
          {scannedCount.toLocaleString()} of {countOf(assetCount, 'asset')} scanned at least once
        </Text>
        <Text size="sm" fw={600}>
          {percent}%
        </Text>
      </Group>
      <Progress value={percent} aria-label="Progress of the roll-out" />
    </div>
  );
}
