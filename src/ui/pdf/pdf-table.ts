import { html, type Html } from './html';
import { renderPdfText } from './pdf-layout';

// A page holds about 45 lines. A block that does not fit moves to the next page and leaves a gap of its size.
const MAX_BLOCK_LINE_COUNT = 18;
// The characters that fit on one line of a column that takes a third of the page.
const CELL_LINE_LENGTH = 32;

type Cells = (string | null)[];

export interface PdfColumn {
  title: string;
  /** Columns without a width share the rest of the page. */
  widthPercent?: number;
}

export interface PdfTable {
  columns: PdfColumn[];
  rows: Cells[];
  /** Replaces the table when `rows` is empty. */
  emptyText: string;
}

/** Returns the blocks of a `PdfSection`. A long table gives several, each with the column titles. */
export function renderPdfTable({ columns, rows, emptyText }: PdfTable): Html[] {
  if (rows.length === 0) {
    return [renderPdfText(emptyText, { isMuted: true })];
  }
  return splitRows(rows).map((blockRows) => renderBlock(columns, blockRows));
}

function splitRows(rows: Cells[]): Cells[][] {
  const blocks: Cells[][] = [];
  for (const row of rows) {
    const block = blocks.at(-1);
    if (block && estimateLineCount([...block, row]) <= MAX_BLOCK_LINE_COUNT) {
      block.push(row);
    } else {
      blocks.push([row]);
    }
  }
  return blocks;
}

function estimateLineCount(rows: Cells[]): number {
  return rows.reduce((total, cells) => total + Math.max(...cells.map(estimateCellLineCount)), 0);
}

function estimateCellLineCount(cell: string | null): number {
  const paragraphs = (cell ?? '').split('\n');
  return paragraphs.reduce(
    (total, { length }) => total + Math.max(1, Math.ceil(length / CELL_LINE_LENGTH)),
    0,
  );
}

function renderBlock(columns: PdfColumn[], rows: Cells[]): Html {
  const headerCells = columns.map(
    ({ title, widthPercent }) =>
      html`<th style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}">${title}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell || '–'}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}
