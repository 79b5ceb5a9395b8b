import { Stack, Text } from '@mantine/core';
import type { Scan } from '@tracking/domain/schemas/scan';
import { isStray } from '@tracking/domain/whereabouts';
import ScanBarcode from 'lucide-react/icons/scan-barcode';
import type { ReactNode } from 'react';
import { CompanyTime } from '../../ui/company-time.tsx';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Empty } from '../../ui/states.tsx';
import { DatedTable } from './dated-table.tsx';
import { AssetLink, SiteLink } from './history-links.tsx';
import type { HistorySubject } from './history-view.ts';
import { ScanFinding } from './scan-finding.tsx';

const ASSET: Column<Scan> = { header: 'Asset', cell: assetOf };
const PLACE: Column<Scan> = { header: 'Assigned to', cell: placeOf };

/** The scans of all assets assigned to or seen at an account or location. */
export function ScanHistory({ of }: { of: HistorySubject }): ReactNode {
  return (
    <DatedTable
      {...scanTable({ showsPlace: !('locationId' in of) })}
      route="/scans"
      filter={of}
      empty={
        <Empty
          icon={ScanBarcode}
          title="No scans yet"
          description="Each scan made with the phone app shows here."
        />
      }
    />
  );
}

export function scanTable({ showsPlace }: { showsPlace: boolean }): TableLayout<Scan> {
  return {
    label: 'Scans',
    columns: [
      { header: 'When', width: 176, cell: timeOf },
      ASSET,
      {
        header: 'Scan',
        cell: (scan) => (
          <>
            <ScanFinding scan={scan} />
            {!showsPlace && isStray(scan) && assignedLocationOf(scan)}
          </>
        ),
      },
      ...(showsPlace ? [PLACE] : []),
      { header: 'By', width: '14%', cell: (scan) => scan.memberName },
    ],
    narrowColumns: [
      {
        header: 'Scan',
        cell: (scan) => (
          <Stack gap={2}>
            {assetOf(scan)}
            <ScanFinding scan={scan} />
            {isStray(scan) ? assignedLocationOf(scan) : showsPlace && placeOf(scan)}
          </Stack>
        ),
      },
      {
        header: 'When and by',
        width: 100,
        isFigure: true,
        cell: (scan) => (
          <Stack gap={2}>
            {timeOf(scan)}
            <Muted>{scan.memberName}</Muted>
          </Stack>
        ),
      },
    ],
  };
}

function timeOf({ scannedAt }: Scan): ReactNode {
  return <CompanyTime instant={scannedAt} />;
}

function assetOf({ assetId, assetName, rawCode }: Scan): ReactNode {
  return assetId && <AssetLink id={assetId} name={assetName} code={rawCode} />;
}

function placeOf({ accountId, accountName, locationId, locationName }: Scan): ReactNode {
  if (locationId === null || locationName === null) return null;
  return (
    <div>
      <PlaceLinks place={{ accountId, accountName, locationId, locationName }} />
    </div>
  );
}

/** For an asset that was seen elsewhere, names the location that it is assigned to. */
function assignedLocationOf({ accountName, locationId, locationName }: Scan): ReactNode {
  if (locationId === null) return null;
  return (
    <Text inherit c="dimmed">
      Assigned to <SiteLink id={locationId} name={locationName} accountName={accountName} />
    </Text>
  );
}
