import { Button, Group, Stack, Text } from '@mantine/core';
import type { WaitingAsset } from '@tracking/domain/schemas/service';
import { isUnderWarranty } from '@tracking/domain/service';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useToday } from '../../store/use-today.ts';
import { codeOf, nameOf } from '../../ui/asset-cells.tsx';
import type { TableLayout } from '../../ui/data-table.tsx';
import { NonWorkingTag } from '../../ui/light.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { NewTaskButton } from '../tasks/ask-buttons.tsx';
import { OpenTaskTag } from '../tasks/open-task-tag.tsx';

export function serviceTable(onLog: (asset: WaitingAsset) => void): TableLayout<WaitingAsset> {
  function buttonsOf(asset: WaitingAsset): ReactNode {
    return (
      <Group gap={4} justify="flex-end">
        {asset.task === null && (
          <NewTaskButton
            assets={[asset]}
            firstKind="service"
            variant="subtle"
            fullLabel={`New task for ${asset.name} ${asset.code}`}
          />
        )}
        <Button
          variant="default"
          size="xs"
          aria-label={`Log service for ${asset.name} ${asset.code}`}
          onClick={() => onLog(asset)}
        >
          Log service
        </Button>
      </Group>
    );
  }

  return {
    label: 'Machines to service',
    columns: [
      { header: 'Needs', cell: (asset) => <Needs asset={asset} /> },
      { header: 'Site', width: '24%', cell: (asset) => <PlaceLinks place={asset} /> },
      { header: 'Machine', width: '20%', cell: machineOf },
      { header: 'Waiting', width: 96, isFigure: true, cell: waitOf },
      { header: 'Action', width: 220, isFigure: true, cell: buttonsOf },
    ],
    narrowColumns: [
      { header: 'Machine', cell: summaryOf },
      {
        header: 'Waiting',
        width: 120,
        isFigure: true,
        cell: (asset) => (
          <Stack gap="xs" align="flex-end">
            {waitOf(asset)}
            {buttonsOf(asset)}
          </Stack>
        ),
      },
    ],
  };
}

function Needs({ asset }: { asset: WaitingAsset }): ReactNode {
  const today = useToday();
  const { working, fault, isDue, serviceDueOn } = asset;

  return (
    <Stack gap={2}>
      <Group gap={4}>
        {!working && <NonWorkingTag />}
        {isDue && <Tag status="yellow">Maintenance due</Tag>}
        {!working && isUnderWarranty(asset, today) && <Tag>Under warranty</Tag>}
        {asset.task && <OpenTaskTag task={asset.task} />}
      </Group>
      {fault?.note && <Text inherit>“{fault.note}”</Text>}
      {fault?.reportedBy && <Muted>Reported by {fault.reportedBy}</Muted>}
      {working && serviceDueOn && <Muted>Since {formatCalendarDate(serviceDueOn)}</Muted>}
    </Stack>
  );
}

function machineOf(asset: WaitingAsset): ReactNode {
  return (
    <>
      {nameOf(asset)}
      {codeOf(asset)}
    </>
  );
}

function summaryOf(asset: WaitingAsset): ReactNode {
  return (
    <Stack gap={2}>
      <Needs asset={asset} />
      {machineOf(asset)}
      <div>
        <PlaceLinks place={asset} />
      </div>
    </Stack>
  );
}

function waitOf({ daysWaiting }: WaitingAsset): string {
  return daysWaiting === 0 ? 'Today' : countOf(daysWaiting, 'day');
}
