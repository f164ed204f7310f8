import { cafeSample } from '../../dev/samples';
import { printedReport } from '../support/pdf';
import { expect, test } from '../support/seller';

const MUG = { 'Selling price': '100', Cost: '40', 'Platform fee': '10', Shipping: '5' };

test('1. Fresh install → open History', async ({ seller }) => {
  await seller.open('/');
  await seller.tab('History');
  await seller.sees('No saved calculations yet');
  await expect(seller.items).toHaveCount(0);
  await seller.tap('Go to Home');
  await expect(seller.page).toHaveURL('/');
});

test('2. Margin screen, VAT excluded', async ({ seller }) => {
  await seller.open('/');
  await seller.tap('Margin');
  await seller.fill({ ...MUG, 'VAT rate': '0' });
  await seller.gets({ 'net-profit': '45.00', margin: '45.0%', status: 'Profit' });
});

test('3. VAT included at 20%', async ({ seller }) => {
  await seller.open('/margin');
  await seller.fill({ 'Selling price': '120', Cost: '50', 'VAT rate': '20' });
  await seller.named('switch', 'Price includes VAT').check();
  await seller.gets({ vat: '20.00', 'net-revenue': '100.00', 'net-profit': '50.00' });
});

test('4. Target price screen', async ({ seller }) => {
  await seller.open('/target');
  await seller.fill({ 'Unit cost': '30', 'Target margin': '40', Fee: '10' });
  await seller.gets({ 'net-price': '60.00', 'break-even': '33.33' });
});

test('5. Target price screen, invalid split', async ({ seller }) => {
  await seller.open('/target');
  await seller.fill({ 'Target margin': '70', Fee: '30' });
  await seller.sees('Target margin plus fees must be below 100%');
  await seller.fill({ 'Unit cost': '30' });
  await seller.sees('Target margin plus fees must be below 100%');
  await seller.gets({ 'recommended-price': '—', 'net-price': '—', 'gross-price': '—', 'break-even': '—' });
});

test('6. Discount screen', async ({ seller }) => {
  await seller.open('/discount');
  await seller.fill({ 'Selling price': '50', Cost: '20', Discount: '10' });
  await seller.gets({
    'new-price': '45.00',
    'new-profit': '25.00',
    'old-margin': '60.0%',
    'new-margin': '55.6%',
  });
});

test('7. Cost screen', async ({ seller }) => {
  await seller.open('/cost');
  await seller.fill({ Quantity: '2', 'Unit price': '3.00' });
  await seller.tap('Add line');
  await seller.fill({ Quantity: '1', 'Unit price': '4.00', 'Batch yield': '5' });
  await seller.gets({ 'unit-cost': '2.00', 'line-1': /60\.0%/, 'line-2': /40\.0%/ });
  await seller.tap('Use in Margin');
  await seller.finds({ Cost: '2' });
});

test('8. Save and reload', async ({ seller }) => {
  await seller.open('/margin');
  await seller.fill(MUG);
  await seller.save('Mug');
  await seller.open('/history');
  await seller.items.click();
  await seller.finds(MUG);
  await seller.gets({ 'net-profit': '45.00' });
});

test('9. Pro locked', async ({ seller }) => {
  await seller.open('/');
  await seller.tap('Platform comparison, locked', 'Buy for $9.99', 'Cancel');
  await expect(seller.page.getByRole('alert')).toHaveCount(0);
  await seller.tap('Back', 'Platform comparison, locked');
  await expect(seller.page).toHaveURL(/paywall/);
});

test('10. Report', async ({ seller }) => {
  await seller.open('/margin');
  await seller.fill(MUG);
  await seller.tap('PDF');
  const { pages, charts, fileName } = await printedReport(seller);
  expect(fileName).toMatch(/^Marginwell Margin calculation [\d-]+\.pdf$/);
  expect(charts).toBe(1);
  expect(pages).toEqual([expect.stringMatching(/Selling price 100\.00.*Net profit 45\.00/)]);
});

test('11. Backup and restore', async ({ seller }) => {
  const cafe = cafeSample();
  await seller.open('/settings', cafe);
  const backup = await seller.download('Export backup');
  await expect(seller.text('Never')).toHaveCount(0);
  await seller.tab('History');
  for (const { name } of cafe.calculations) await seller.tap(`More actions for ${name}`, 'Delete');
  await seller.sees('No saved calculations yet');

  await seller.tab('Settings');
  await seller.pickFile('Restore from a backup', backup.text);
  await expect(seller.page.getByTestId('restore-calculations')).toHaveText('8');
  expect(await seller.stored('calculations')).toEqual([]);
  await seller.tap('Replace my data');
  await seller.sees('Restored 8 calculations');

  await seller.pickFile('Restore from a backup', '{"shopping":["milk"]}');
  await seller.sees('This file is not a valid backup');
  await seller.sees('It has no schema version');
  await seller.open('/history');
  await expect(seller.items).toHaveCount(8);
  expect(await seller.stored('calculations')).toEqual(cafe.calculations);
});

test('12. Airplane mode', async ({ seller, context }) => {
  await seller.open('/');
  await seller.tap('Dismiss');
  await context.setOffline(true);
  for (const [calculator, inputs, figures] of [
    ['Margin', MUG, { 'net-profit': '45.00' }],
    ['Cost', { 'Unit price': '3' }, { 'unit-cost': '3.00' }],
    [
      'Delivery order',
      { 'Menu price': '10', Cost: '4', Quantity: '2', 'Delivery fee': '3' },
      { 'net-profit': '9.00' },
    ],
    ['Target price', { 'Unit cost': '30', 'Target margin': '50' }, { 'net-price': '60.00' }],
    ['Discount', { 'Selling price': '50', Discount: '10' }, { 'new-price': '45.00' }],
    ['VAT', { Amount: '100', 'VAT rate': '5' }, { gross: '105.00' }],
  ]) {
    await seller.tap(calculator);
    await seller.fill(inputs);
    await seller.gets(figures);
    await seller.tap('Back');
  }
  await seller.tap('Profit structure, locked', 'Buy');
  await seller.sees('Store unavailable, try later.');
});
