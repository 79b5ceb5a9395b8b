import {
  COLORS,
  FULL_SPAN,
  FULL_WIDTH,
  PAGE,
  STYLES,
  type Lines,
  type Paper,
  type Span,
} from './paper.ts';

const PADDING = { x: 5, y: 3.5 };
const HEADER_HEIGHT = 18;
const CELL_STYLE = { ...STYLES.body, size: 8.5 };

export interface Column<Row> {
  header: string;
  /** Its share of the page's width, against the other columns' shares. */
  share: number;
  align?: 'right';
  cell: (row: Row, index: number) => Lines;
}

interface Table<Row> {
  title: string;
  /** Under the title. */
  note: string;
  columns: Column<Row>[];
  rows: Row[];
}

type PlacedColumn<Row> = Column<Row> & Span;

/** No row is split between pages, and each page repeats the title and the headers. */
export function drawTable<Row>(paper: Paper, { title, note, rows, ...table }: Table<Row>): void {
  const columns = placeColumns(table.columns);

  for (const [index, row] of rows.entries()) {
    const cells = columns.map((column) => ({ text: column.cell(row, index), span: column }));
    const textHeights = cells.map(({ text, span }) => paper.heightOf(text, CELL_STYLE, span));
    const height = Math.max(...textHeights) + 2 * PADDING.y;

    if (index === 0) {
      paper.makeRoom(headingHeight(paper, title, note) + height);
      drawHeading(paper, title, note, columns);
    } else if (paper.makeRoom(height)) {
      drawHeading(paper, `${title} (continued)`, '', columns);
    }
    for (const { text, span } of cells) paper.write(text, CELL_STYLE, span, paper.y + PADDING.y);
    paper.y += height;
    paper.rule(paper.y);
  }
  paper.y += 20;
}

function placeColumns<Row>(columns: Column<Row>[]): PlacedColumn<Row>[] {
  const allShares = columns.reduce((sum, { share }) => sum + share, 0);
  const placed: PlacedColumn<Row>[] = [];
  let left = PAGE.left;
  for (const column of columns) {
    const width = (FULL_WIDTH * column.share) / allShares;
    placed.push({ ...column, left: left + PADDING.x, width: width - 2 * PADDING.x });
    left += width;
  }
  return placed;
}

function headingHeight(paper: Paper, title: string, note: string): number {
  const titleHeight = paper.heightOf(title, STYLES.heading, FULL_SPAN);
  return titleHeight + paper.heightOf(note, STYLES.muted, FULL_SPAN) + PADDING.x + HEADER_HEIGHT;
}

function drawHeading<Row>(
  paper: Paper,
  title: string,
  note: string,
  columns: PlacedColumn<Row>[],
): void {
  paper.y += paper.write(title, STYLES.heading, FULL_SPAN, paper.y);
  paper.y += paper.write(note, STYLES.muted, FULL_SPAN, paper.y) + PADDING.x;
  paper.doc.rect(PAGE.left, paper.y, FULL_WIDTH, HEADER_HEIGHT).fill(COLORS.tint);
  for (const column of columns) paper.write(column.header, STYLES.label, column, paper.y + 4);
  paper.y += HEADER_HEIGHT;
}
