import type { PinChange } from './schemas/pin.ts';

const SOURCE_WORDS: Record<PinChange['source'], string> = {
  scan: 'From a scan',
  entered: 'Entered',
  imported: 'Imported',
  unknown: 'Entered or imported',
};

/** Where a location's pin came from: "From a scan of Brewer BR-001 by Sam Lee". */
export function describePinSource(change: PinChange | null): string {
  if (change === null) return 'Where it came from is not known';
  const { source, scan, memberName } = change;
  const ofAsset = scan ? ` of ${scan.assetName} ${scan.assetCode}` : '';
  const byMember = memberName ? ` by ${memberName}` : '';
  return SOURCE_WORDS[source] + ofAsset + byMember;
}
