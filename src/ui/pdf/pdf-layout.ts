import type { Language } from '@/core/i18n';

import { html, type Html, type HtmlContent } from './html';
import { STYLESHEET } from './stylesheet';

export interface PdfDocument {
  language: Language;
  /** The kind of document, above `heading`. */
  title: string;
  heading: string;
  /** Lines below `heading`; empty ones are left out. */
  details: (string | null)[];
  /** A JPEG. It is inlined, because the iOS print view loads no local URL. */
  photoBase64: string | null;
  content: HtmlContent;
  footer: string;
}

export interface PdfFact {
  label: string;
  value: string;
}

export interface PdfColumn {
  title: string;
  /** Columns without a width share the rest of the page. */
  widthPercent?: number;
}

export interface PdfTable {
  columns: PdfColumn[];
  rows: (string | null)[][];
  /** Replaces the table when `rows` is empty. */
  emptyText: string;
}

/** Returns the page for `Sharing.sharePdf`. */
export function renderPdfDocument(page: PdfDocument): string {
  return html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · ${page.heading}</title>
        ${{ markup: `<style>${STYLESHEET}</style>` }}
      </head>
      <body>
        <header>
          ${page.photoBase64 && html`<img alt="" src="data:image/jpeg;base64,${page.photoBase64}" />`}
          <div>
            <p class="label">${page.title}</p>
            <h1>${page.heading}</h1>
            ${page.details.map((line) => line && html`<p>${line}</p>`)}
          </div>
        </header>
        ${page.content}
        <footer>${page.footer}</footer>
      </body>
    </html>`.markup;
}

export function renderPdfSection(title: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** A row of boxes, each with one short value. */
export function renderPdfFacts(facts: PdfFact[]): Html {
  return html`<div class="facts">${facts.map((fact) => html`<div>${renderFact(fact)}</div>`)}</div>`;
}

/** A fact in the danger colour, such as allergies. */
export function renderPdfAlert(fact: PdfFact): Html {
  return html`<div class="alert">${renderFact(fact)}</div>`;
}

export function renderPdfText(text: string, { isMuted = false } = {}): Html {
  return html`<p class="${isMuted ? 'muted' : 'text'}">${text}</p>`;
}

export function renderPdfTable({ columns, rows, emptyText }: PdfTable): Html {
  if (rows.length === 0) {
    return renderPdfText(emptyText, { isMuted: true });
  }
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

function renderFact({ label, value }: PdfFact): Html {
  return html`<p class="label">${label}</p>
    <p class="value">${value}</p>`;
}
