// A PDF is measured in points, 72 to the inch.
export const MM = 72 / 25.4;

/** One dot of a 300 dpi label printer, and two of a laser printer. */
export const DOT = 72 / 300;
