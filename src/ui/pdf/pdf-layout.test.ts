import { html } from './html';
import { renderPdfDocument, type PdfDocument } from './pdf-layout';
import { renderPdfTable } from './pdf-table';

function renderDocument(fields: Partial<PdfDocument>) {
  return renderPdfDocument({
    language: 'en',
    title: 'Clinic Pass',
    heading: 'Bruno',
    details: [],
    photoBase64: null,
    summary: null,
    sections: [],
    footer: '',
    ...fields,
  });
}

function renderTable(cells: string[]) {
  const rows = cells.map((cell) => [cell]);
  return renderPdfTable({ columns: [{ title: 'Note' }], rows, emptyText: 'None recorded' });
}

test('html escapes text and attribute values', () => {
  expect(html`<p title="${'"a"'}">${"<b>Tom & Jerry's</b>"}</p>`.markup).toBe(
    '<p title="&quot;a&quot;">&lt;b&gt;Tom &amp; Jerry&#39;s&lt;/b&gt;</p>',
  );
});

test('html embeds nested markup and arrays without escaping them twice', () => {
  expect(html`<p>${[html`<i>${'<'}</i>`, null, false, 0]}</p>`.markup).toBe('<p><i>&lt;</i>0</p>');
});

test('renderPdfDocument prints markup in the heading as text', () => {
  const page = renderDocument({ heading: '<b>Bruno' });

  expect(page).toContain('<h1>&lt;b&gt;Bruno</h1>');
  expect(page).not.toContain('<b>');
});

test("renderPdfDocument repeats the section's title and the heading above each block", () => {
  const page = renderDocument({ sections: [{ title: 'Symptoms', blocks: [html`First`, html`Second`] }] });

  expect(page.replace(/(<[^>]+>|\s)+/g, ' ')).toContain(
    'Symptoms (1/2) Bruno First Symptoms (2/2) Bruno Second',
  );
});

test('renderPdfTable shows emptyText instead of a table without rows', () => {
  expect(renderTable([])).toEqual([{ markup: '<p class="muted">None recorded</p>' }]);
});

test.each([
  ['short rows', Array(20).fill('Tired'), [18, 2]],
  ['rows that wrap', Array(4).fill('x'.repeat(190)), [3, 1]],
  ['a row longer than a block', ['Tired', 'x\n'.repeat(30), 'Tired'], [1, 1, 1]],
])('renderPdfTable splits %s into blocks', (_, cells, expectedRowCounts) => {
  expect(renderTable(cells).map(({ markup }) => markup.match(/<td>/g)?.length)).toEqual(expectedRowCounts);
});
