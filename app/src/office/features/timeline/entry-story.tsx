import { Box } from '@mantine/core';
import type { TimelineEntry } from '@tracking/domain/schemas/timeline';
import { titleOfEntry, workingOfEntry } from '@tracking/domain/timeline';
import type { LucideIcon } from 'lucide-react';
import Archive from 'lucide-react/icons/archive';
import CircleCheck from 'lucide-react/icons/circle-check';
import MapPin from 'lucide-react/icons/map-pin';
import Paperclip from 'lucide-react/icons/paperclip';
import ScanBarcode from 'lucide-react/icons/scan-barcode';
import Signature from 'lucide-react/icons/signature';
import TriangleAlert from 'lucide-react/icons/triangle-alert';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import { AttachmentTiles } from '../attachments/attachment-tiles.tsx';
import { ScanFinding } from '../history/scan-finding.tsx';
import { ReceiptSummary } from '../receipts/receipt-summary.tsx';
import { ServiceSummary } from '../service/service-summary.tsx';
import classes from './timeline.module.css';

type Look = TimelineEntry['kind'] | 'fault';

const ICONS: Record<Look, LucideIcon> = {
  scan: ScanBarcode,
  stay: MapPin,
  fault: TriangleAlert,
  mark: CircleCheck,
  service: Wrench,
  file: Paperclip,
  receipt: Signature,
  disposal: Archive,
};

interface EntryStoryProps {
  entry: TimelineEntry;
  /** Further lines, above the photos. */
  children?: ReactNode;
}

/** What happened, in words and photos, behind an icon for its kind. */
export function EntryStory({ entry, children }: EntryStoryProps): ReactNode {
  const look = lookOf(entry);
  const Icon = ICONS[look];

  return (
    <div className={classes.story}>
      <span className={classes.icon} data-look={look}>
        <Icon size={14} aria-hidden />
      </span>
      <div className={classes.words}>
        {wordsOf(entry)}
        {children}
        {entry.attachments.length > 0 && (
          <Box mt="sm">
            <AttachmentTiles attachments={entry.attachments} />
          </Box>
        )}
      </div>
    </div>
  );
}

function lookOf(entry: TimelineEntry): Look {
  if (workingOfEntry(entry) === false) return 'fault';
  return entry.kind === 'scan' && entry.scan.kind === 'move' ? 'stay' : entry.kind;
}

function wordsOf(entry: TimelineEntry): ReactNode {
  if (entry.kind === 'scan') return <ScanFinding scan={entry.scan} />;
  if (entry.kind === 'service') return <ServiceSummary record={entry.record} />;
  if (entry.kind === 'receipt') return <ReceiptSummary receipt={entry.receipt} />;
  return titleOfEntry(entry);
}
