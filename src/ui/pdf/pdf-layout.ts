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
  /** Between the header and `sections`. */
  summary: HtmlContent;
  sections: PdfSection[];
  footer: string;
}

export interface PdfFact {
  label: string;
  value: string;
}

export interface PdfSection {
  title: string;
  /** Each is printed under `title` and kept on one page. */
  blocks: Html[];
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
        ${page.summary} ${page.sections.map((section) => renderSection(section, page.heading))}
        <footer>${page.heading} · ${page.footer}</footer>
      </body>
    </html>`.markup;
}

/**
 * iOS prints with WebKit, which has no running page header and does not repeat `thead`. So every block carries
 * `documentHeading`, and a page can only begin with a block.
 */
function renderSection({ title, blocks }: PdfSection, documentHeading: string): Html[] {
  return blocks.map(
    (block, index) =>
      html`<section>
        <div class="section-header">
          <h2>${blocks.length > 1 ? `${title} (${index + 1}/${blocks.length})` : title}</h2>
          <p>${documentHeading}</p>
        </div>
        ${block}
      </section>`,
  );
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

function renderFact({ label, value }: PdfFact): Html {
  return html`<p class="label">${label}</p>
    <p class="value">${value}</p>`;
}
