import type { Page } from '@playwright/test';

import { readDevice } from './fake-device';

/** The outline of a PDF, padded to `sizeBytes`. */
export function buildPdf(sizeBytes = 2048): Buffer {
  const trailer = '\nstartxref\n0\n%%EOF\n';
  return Buffer.from('%PDF-1.7\n'.padEnd(sizeBytes - trailer.length, '%') + trailer);
}

/** Presses the button named `buttonName` and answers the file picker that it opens. */
export async function pickPdf(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/pdf' });
}

/** Presses the button named `buttonName` and returns the HTML that the app hands to the PDF printer. */
export async function exportPdfHtml(page: Page, buttonName: string): Promise<string> {
  const itemCount = (await readDevice(page, 'sharedItems')).length;
  await page.getByRole('button', { name: buttonName }).click();
  await page.waitForFunction((count) => window.fakeDevice.state.sharedItems.length > count, itemCount);
  const item = (await readDevice(page, 'sharedItems')).at(-1);
  if (item?.kind !== 'pdf') {
    throw new Error(`Expected a shared item of kind=pdf, got kind=${item?.kind}`);
  }
  return item.html;
}

/** Prints `html` with Chromium, as Android does, optionally into the file `path`, and returns the page count. */
export async function printPdf(page: Page, html: string, path?: string): Promise<number> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}
