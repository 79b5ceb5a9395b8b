import { SIGNATURE_ASPECT_RATIO, type Signature } from '@tracking/domain/schemas/receipt';

const INK = '#14286e';

export const SIGNATURE_WIDTH = 220;
export const SIGNATURE_HEIGHT = SIGNATURE_WIDTH / SIGNATURE_ASPECT_RATIO;

export function drawSignature(
  doc: PDFKit.PDFDocument,
  signature: Signature,
  left: number,
  top: number,
): void {
  doc.save().translate(left, top).lineWidth(1.3).lineCap('round').lineJoin('round');
  for (const stroke of signature) {
    for (const [index, [x, y]] of stroke.entries()) {
      if (index === 0) doc.moveTo(x * SIGNATURE_WIDTH, y * SIGNATURE_HEIGHT);
      // Also to the first point, so that a stroke of one point leaves a dot.
      doc.lineTo(x * SIGNATURE_WIDTH, y * SIGNATURE_HEIGHT);
    }
  }
  doc.stroke(INK).restore();
}
