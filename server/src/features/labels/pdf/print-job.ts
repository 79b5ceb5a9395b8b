import type { PrintOptions, UnprintableNames } from '@tracking/domain/schemas/label';

export interface Label {
  code: string;
  /** The asset's name. A new code has none. */
  name?: string;
  /** Tells whoever sticks the label on which of two like machines it is for. */
  serial?: string | null;
}

export interface PrintJob {
  /** The company's name. */
  owner: string;
  labels: Label[];
  options: PrintOptions & { unprintableNames: UnprintableNames };
}

export type PrintResult = { pdf: Uint8Array } | { refusal: string } | { unprintableNames: string };
