import { resultOfDisposal } from '@tracking/domain/disposal';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { FactNote, Fact } from '../../ui/facts.tsx';
import { Money } from '../../ui/money.tsx';
import { describeMissingFigures } from './book-value.tsx';

export function DisposalFacts({ asset }: { asset: Asset }): ReactNode {
  return (
    <>
      {asset.deleteNote && <Fact label="Note">{asset.deleteNote}</Fact>}
      <DisposalFigures asset={asset} />
    </>
  );
}

/** Renders nothing unless the asset was disposed of, and the member may see cost. */
function DisposalFigures({ asset }: { asset: Asset }): ReactNode {
  const { disposedOn, proceedsCents } = asset;
  if (disposedOn === null || proceedsCents === undefined) return null;

  const result = resultOfDisposal({ ...asset, disposedOn, proceedsCents });
  return (
    <>
      <Fact label="Proceeds">
        <Money cents={result.proceedsCents} />
      </Fact>
      <Fact label="Value at disposal">
        <Money cents={result.valueCents} />
        {result.valueCents === null && (
          <FactNote>
            {describeMissingFigures(asset)} An administrator can fill that in from the tax report.
          </FactNote>
        )}
      </Fact>
      <Fact label={nameOfResult(result.gainCents)}>
        <Money cents={result.gainCents === null ? null : Math.abs(result.gainCents)} />
      </Fact>
    </>
  );
}

function nameOfResult(gainCents: number | null): string {
  if (gainCents === null || gainCents === 0) return 'Gain or loss';
  return gainCents > 0 ? 'Gain' : 'Loss';
}
