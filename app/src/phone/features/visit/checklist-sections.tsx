import type { UseQueryResult } from '@tanstack/react-query';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { hasFinishedDownload } from '../../store/session.ts';
import type { Checklist, ExpectedAsset } from '../../store/visit/read-checklist.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Text } from '../../ui/text.tsx';
import { ScannedRow } from '../quick-scan/scanned-row.tsx';
import { FoundRow, PickedUpRow } from './expected-rows.tsx';
import type { VisitRow } from './visit-card.tsx';

export interface Section {
  part: 'found' | 'notFound' | 'unexpected' | 'pickedUp';
  title: string;
}

type Row =
  | { key: string; kind: 'heading'; words: string }
  | { key: string; kind: 'found' | 'notFound'; asset: ExpectedAsset }
  | { key: string; kind: 'unexpected' | 'pickedUp'; outcome: ScanOutcome };

interface ChecklistSectionsProps {
  checklist: UseQueryResult<Checklist>;
  /** In the order shown. One with no rows is left out. */
  sections: Section[];
  renderNotFound: (asset: ExpectedAsset) => ReactElement;
  onOpenRow: (row: VisitRow) => void;
  /** Goes above the rows, and scrolls with them. */
  children: ReactNode;
  /** Goes under the rows. */
  footer?: ReactNode;
}

export function ChecklistSections({
  checklist,
  sections,
  renderNotFound,
  onOpenRow,
  children,
  footer,
}: ChecklistSectionsProps): ReactNode {
  const isDownloadComplete = useSessionState(hasFinishedDownload);
  const { data } = checklist;
  // The screen draws again at every fix, and there may be thousands of rows.
  const rows = useMemo(
    () => data && sections.flatMap((section) => rowsOf(data, section)),
    [data, sections],
  );

  function openFound({ id }: ExpectedAsset): void {
    onOpenRow({ assetId: id, scanId: data?.scanIdByAsset.get(id) ?? null });
  }

  function renderUnexpected(outcome: ScanOutcome): ReactElement {
    const { asset, scan } = outcome;
    if (asset === null) return <ScannedRow outcome={outcome} />;
    const row = { assetId: asset.id, scanId: scan.id };
    return <ScannedRow outcome={outcome} onPress={() => onOpenRow(row)} />;
  }

  function renderPickedUp({ asset, scan }: ScanOutcome): ReactElement | null {
    if (asset === null) return null;
    const row = { assetId: asset.id, scanId: scan.id };
    return <PickedUpRow asset={asset} onPress={() => onOpenRow(row)} />;
  }

  function renderRow(row: Row): ReactElement | null {
    switch (row.kind) {
      case 'heading':
        return (
          <Text variant="label" muted role="heading" style={styles.heading}>
            {row.words}
          </Text>
        );
      case 'found':
        return <FoundRow asset={row.asset} onPress={() => openFound(row.asset)} />;
      case 'notFound':
        return renderNotFound(row.asset);
      case 'unexpected':
        return renderUnexpected(row.outcome);
      case 'pickedUp':
        return renderPickedUp(row.outcome);
    }
  }

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      style={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {!isDownloadComplete && (
            <Notice
              tone="yellow"
              title="Your list is still downloading"
              message="More assets may be expected here."
            />
          )}
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={
        <QueryFallback query={checklist}>
          <EmptyState
            icon={ScanBarcode}
            title="Nothing is assigned here"
            message="Scan any sticker that you find."
          />
        </QueryFallback>
      }
    />
  );
}

function rowsOf(checklist: Checklist, { part, title }: Section): Row[] {
  const rows: Row[] =
    part === 'unexpected' || part === 'pickedUp'
      ? checklist[part].map((outcome) => ({ key: outcome.scan.id, kind: part, outcome }))
      : checklist[part].map((asset) => ({ key: asset.id, kind: part, asset }));
  if (rows.length === 0) return [];

  const words = `${title} (${rows.length.toLocaleString()})`;
  return [{ key: part, kind: 'heading', words }, ...rows];
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg },
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
