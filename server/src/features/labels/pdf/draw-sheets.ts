import { buffer } from 'node:stream/consumers';
import { labelAt, labelsPerSheet, STOCKS, type Box } from '@tracking/domain/label-stocks';
import PDFDocument from 'pdfkit';
import { explainRefusal } from './explain-refusal.ts';
import { explainUnprintableNames } from './explain-unprintable-names.ts';
import { registerFonts } from '../../../pdf/fonts.ts';
import { layOutLabel, type Layout } from './lay-out-label.ts';
import type { PrintJob, PrintResult } from './print-job.ts';
import { drawText } from './text-blocks.ts';
import { MM } from './units.ts';

export async function drawSheets({ owner, labels, options }: PrintJob): Promise<PrintResult> {
  if (options.unprintableNames === 'refuse') {
    const unprintableNames = explainUnprintableNames(owner, labels);
    if (unprintableNames !== null) return { unprintableNames };
  }

  const stock = STOCKS[options.stock];
  const doc = new PDFDocument({
    size: [stock.page.width * MM, stock.page.height * MM],
    margin: 0,
    info: { Title: `Labels of ${owner}` },
  });
  registerFonts(doc);

  let position = options.firstPosition;
  for (const label of labels) {
    const content = { ...label, owner };
    const layout = layOutLabel(doc, content, options);
    if (layout === null) return { refusal: explainRefusal(doc, content, options) };

    if (position > labelsPerSheet(stock)) {
      doc.addPage();
      position = 1;
    }
    drawLabel(doc, layout, labelAt(stock, position));
    position += 1;
  }

  doc.end();
  return { pdf: await buffer(doc) };
}

function drawLabel(doc: PDFKit.PDFDocument, { marks, texts }: Layout, place: Box): void {
  doc.save().translate(place.left * MM, place.top * MM);
  // Filled as one shape, so that no hairline shows between neighbours.
  for (const { left, top, width, height } of marks) doc.rect(left, top, width, height);
  doc.fill('black');
  for (const text of texts) drawText(doc, text);
  doc.restore();
}
