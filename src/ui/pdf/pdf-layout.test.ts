import { html } from './html';
import { renderPdfDocument, renderPdfTable } from './pdf-layout';

test('html escapes text and attribute values', () => {
  expect(html`<p title="${'"a"'}">${"<b>Tom & Jerry's</b>"}</p>`.markup).toBe(
    '<p title="&quot;a&quot;">&lt;b&gt;Tom &amp; Jerry&#39;s&lt;/b&gt;</p>',
  );
});

test('html embeds nested markup and arrays without escaping them twice', () => {
  expect(html`<p>${[html`<i>${'<'}</i>`, null, false, 0]}</p>`.markup).toBe('<p><i>&lt;</i>0</p>');
});

test('renderPdfDocument prints markup in the heading as text', () => {
  const page = renderPdfDocument({
    language: 'en',
    title: 'Clinic Pass',
    heading: '<b>Bruno',
    details: [],
    photoBase64: null,
    content: null,
    footer: '',
  });

  expect(page).toContain('<h1>&lt;b&gt;Bruno</h1>');
  expect(page).not.toContain('<b>');
});

test('renderPdfTable shows emptyText instead of a table without rows', () => {
  const table = renderPdfTable({ columns: [{ title: 'Name' }], rows: [], emptyText: 'None recorded' });

  expect(table.markup).toBe('<p class="muted">None recorded</p>');
});
