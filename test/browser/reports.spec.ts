import { order, percentFee, saved } from '../../dev/records';
import { cafeSample, shopSample } from '../../dev/samples';
import { FEE_KINDS } from '../../src/logic/records/inputs';
import { AWKWARD_NAMES } from '../support/names';
import { printedReport } from '../support/pdf';
import { expect, test, withPro } from '../support/seller';

for (const [route, phrases] of [
  ['/margin?id=latte', ['Latte', 'Selling price 3.60']],
  ['/delivery?id=two-vanilla-lattes', ['Menu price 4.90', 'Platform fee 27%']],
  ['/target?id=banana-bread', ['Target margin 68%', 'Price ending .95']],
  ['/discount?id=half-price', ['Loss', 'Shortfall 5.8%']],
  ['/cost?id=latte-recipe', ['18 g at 22.00 for 1 kg, 5% waste', 'Supplies']],
  ['/vat?id=grinder-repair', ['Amount is gross 149.99']],
  ['/pro/simulation', ['Month 12', 'Fixed costs 4,600.00']],
  ['/pro/structure', ['Buyer pays']],
  ['/pro/summary', ['Lowest margin']],
]) {
  test(`${route} prints one page that matches the screen`, async ({ seller, page }) => {
    await seller.open(route, withPro(cafeSample()));
    await seller.tap('PDF');
    const onScreen = await page.getByTestId(/^result-(?!line-|month-|break-even$)/).allTextContents();
    const { pages, charts, requests, width } = await printedReport(seller);
    expect({ pages: pages.length, requests, width }).toEqual({ pages: 1, requests: [], width: 612 });
    expect(charts).toBeGreaterThan(0);
    expect(onScreen.length).toBeGreaterThan(2);
    for (const phrase of ['Marginwell', 'Amounts in EUR', 'for reference only', ...phrases, ...onScreen])
      expect(pages[0]).toContain(phrase);
  });
}

test('an order with every fee still fits one page', async ({ seller }) => {
  const fees = FEE_KINDS.map((kind) => percentFee(kind, 2.9, { fixed: 0.3 }));
  const inputs = order(49.99, 12, {
    fees,
    buyerShipping: 4,
    vatRate: 20,
    priceIncludesVat: true,
    discount: { mode: 'rate', value: 5 },
  });
  await seller.open('/margin?id=hamper', { calculations: [saved('margin', 'Hamper', inputs)] });
  await seller.tap('PDF');
  expect((await printedReport(seller)).pages).toHaveLength(1);
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB', colorScheme: 'dark' });

  test('a 60-line recipe breaks across A4 pages with its header repeated', async ({ seller }) => {
    const lines = Array.from({ length: 60 }, (_, at) => ({
      id: `${at}`,
      name: `Spice ${at + 1}.`,
      qty: at + 1,
      unitPrice: 0.37,
    }));
    await seller.open('/cost?id=curry', { calculations: [saved('cost', 'Curry', { lines, yield: 12 })] });
    await seller.tap('PDF');
    const { pages, width } = await printedReport(seller);
    expect(width).toBe(595);
    expect(pages.length).toBeGreaterThan(1);
    for (const text of pages) expect(text).toMatch(/By line Share Cost Spice/);
    for (const { name, qty } of lines)
      expect(pages.some((text) => text.includes(`${name} ${qty} × 0.37`))).toBe(true);
  });
});

for (const name of AWKWARD_NAMES) {
  test(`the name ${[...name].slice(0, 12).join('')} comes out intact`, async ({ seller }) => {
    await seller.open('/history', { calculations: [saved('margin', name, order(10, 4), { id: 'item' })] });
    await seller.tap(`More actions for ${name}`, 'Report');
    await expect(seller.named('heading', name)).toBeVisible();
    await seller.tap('Print');
    expect(await printedReport(seller)).toMatchObject({ title: name, pages: [expect.any(String)] });
  });
}

test("the preview reports the form as it stands, in the item's name", async ({ seller, page }) => {
  await seller.open('/margin?id=stoneware-mug', shopSample());
  await seller.fill({ Cost: '11' });
  await seller.tap('Report');
  await expect(page.getByTestId('report-net-profit')).toHaveText('10.34');
  await seller.tap('Save PDF');
  expect(await printedReport(seller)).toMatchObject({
    title: 'Stoneware mug',
    pages: [expect.stringContaining('10.34')],
  });
});

test('a double tap on Share sends one summary', async ({ seller, page }) => {
  await seller.open('/margin?id=stoneware-mug', shopSample());
  expect((await seller.download('Share')).text).toContain('Net profit: 11.34 USD (Profit)');
  await page.reload();
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await seller.named('button', 'Share').dblclick();
  await seller.tap('Report', 'Back');
  expect(downloads).toHaveLength(1);
});

test('PDF says what to fix, and a failure leaves the calculation unchanged', async ({ seller, page }) => {
  await page.addInitScript(() => {
    window.print = () => {
      throw new Error('no printer');
    };
  });
  await seller.open('/vat');
  await seller.tap('PDF');
  await seller.sees('Fill in “Amount” first.');
  await seller.fill({ Amount: '100', 'VAT rate': '5' });
  await seller.tap('PDF');
  await seller.sees('The PDF could not be created');
  await seller.gets({ gross: '105.00' });
});
