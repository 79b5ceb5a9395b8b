import type { RateChange } from '@tracking/domain/dated-rates';
import { MOST_RATES_AT_ONCE } from '@tracking/domain/schemas/use-tax-rates';
import { countOf } from '@tracking/domain/text';
import { useState } from 'react';
import { useIsMounted } from '../../store/use-is-mounted.ts';
import { useSave } from '../../store/use-save.ts';

interface SaveRates {
  run: (change: RateChange) => void;
  isPending: boolean;
  /** A progress message. Empty until the first batch is saved. */
  progress: string;
  problem: string | undefined;
}

/** Saves in batches, so that scans never wait long. Sending a batch twice is harmless. */
export function useSaveRates(locationIds: string[], onSaved: () => void): SaveRates {
  const save = useSave(onSaved);
  const [progress, setProgress] = useState('');
  const total = locationIds.length;

  // Cancel closes the dialog, which stops the remaining batches.
  const isOpen = useIsMounted();

  function run({ useTaxRate, from }: RateChange): void {
    save.run(async (api) => {
      let done = 0;
      while (done < total && isOpen.current) {
        if (done > 0) setProgress(`Saved ${done.toLocaleString()} of ${total.toLocaleString()}.`);
        const part = locationIds.slice(done, done + MOST_RATES_AT_ONCE);
        await api.put('/use-tax-rates', { data: { locationIds: part, useTaxRate, from } });
        done += part.length;
      }
      return `${useTaxRate === null ? 'Cleared' : 'Set'} the rate of ${countOf(done, 'location')}`;
    });
  }

  return { run, isPending: save.isPending, progress, problem: save.failure?.message };
}
