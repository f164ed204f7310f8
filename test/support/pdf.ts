import { extractText, getDocumentProxy } from 'unpdf';
import { test } from './seller';

/** Prints the page that the app last handed over to a real PDF, and reads it back. */
export async function printedReport({ page }) {
  const frame = page.locator('#printed-report');
  const [html, fileName] = [await frame.getAttribute('srcdoc'), await frame.getAttribute('title')];
  const printer = await page.context().newPage();
  const requests = [];
  printer.on('request', (request) => requests.push(request.url()));
  await printer.setContent(html);
  const bytes = await printer.pdf({ preferCSSPageSize: true, path: test.info().outputPath('report.pdf') });
  const [title, charts] = [await printer.locator('h1').textContent(), await printer.locator('svg').count()];
  await printer.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const width = Math.round((await pdf.getPage(1)).view[2]);
  const pages = (await extractText(pdf)).text.map((words) => words.replace(/\s+/g, ' '));
  return { fileName, title, charts, requests, width, pages };
}
