import type { LabelKind, PrintOptions } from '@tracking/domain/schemas/label';
import { useState } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface PrintChoice {
  options: PrintOptions;
  change: (changes: Partial<PrintOptions>) => void;
}

// An office buys one kind of label, so this browser remembers it.
const useLabelKind = create<LabelKind>()(
  persist((): LabelKind => ({ stock: 'avery-5160', symbology: 'qr' }), { name: 'label-kind' }),
);

export function usePrintOptions(): PrintChoice {
  const kind = useLabelKind();
  const [firstPosition, setFirstPosition] = useState(1);
  const options = { ...kind, firstPosition };

  function change(changes: Partial<PrintOptions>): void {
    const next = { ...options, ...changes };
    useLabelKind.setState({ stock: next.stock, symbology: next.symbology });
    // A position means nothing on another kind of sheet.
    setFirstPosition(next.stock === kind.stock ? next.firstPosition : 1);
  }

  return { options, change };
}
