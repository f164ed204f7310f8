import { shopSample } from '../../dev/samples';
import { expect, test } from '../support/seller';

test('bad input is marked with its cause, kept as typed, and blocks Save', async ({ seller }) => {
  await seller.open('/margin');
  await expect(seller.page.getByRole('alert')).toHaveCount(0);
  for (const [label, typed, cause] of [
    ['Selling price', '-5', 'Cannot be negative'],
    ['Cost', '1e3', 'Enter a number'],
    ['Platform fee', '101', 'between 0 and 100'],
    ['Quantity', '1.5', 'Enter a whole number'],
  ]) {
    await seller.fill({ [label]: typed });
    await seller.sees(cause);
    await seller.finds({ [label]: typed });
    await seller.gets({ 'net-profit': '—', margin: '—', status: '—' });
    await seller.tap('Save');
    await seller.sees(`Fix “${label}” first`);
    await seller.fill({ [label]: '1' });
  }
});

test('numbers are read as people type them', async ({ seller }) => {
  await seller.open('/margin');
  await seller.field('Selling price').pressSequentially('1,200');
  await seller.sees('Read as 1200');
  await seller.fill({ Cost: ' €12,50 ', Shipping: '10%' });
  await seller.gets({ 'total-cost': '132.50' });
  await seller.tap('Shipping is a percent. Switch to amount');
  await seller.gets({ 'total-cost': '22.50' });
});

test('the result and four inputs are in view, Enter moves on, and the result stays pinned', async ({
  seller,
}) => {
  await seller.open('/margin');
  await seller.fill({ 'Selling price': '100' });
  await expect(seller.field('Payment fee')).toBeInViewport({ ratio: 1 });
  await seller.page.keyboard.press('Enter');
  await expect(seller.field('Cost')).toBeFocused();
  await seller.tap('More costs');
  await seller.fill({ Other: '7', Packaging: '1.5' });
  await expect(seller.page.getByTestId('pinned-result')).toHaveText('91.50');
  await expect(seller.named('button', /More costs/)).toContainText('8.50');
});

test('a marketplace order with buyer-paid shipping earns 11.34', async ({ seller }) => {
  await seller.open('/margin');
  await seller.fill({
    'Selling price': '25',
    Cost: '10',
    Shipping: '8',
    'VAT rate': '8',
    'Platform fee': '6.5',
    'Payment fee': '3',
  });
  await seller.tap('More costs', 'Platform fee details', 'Payment fee details');
  await seller.fill({
    'Shipping charged to buyer': '8',
    'Platform fee: Fixed part': '0.20',
    'Payment fee: Fixed part': '0.25',
  });
  await seller.choose('Total with tax');
  await seller.gets({ 'net-profit': '11.34' });
  await seller.sees('3% + 0.25, on the total with tax');
});

test('Open in Margin carries every input over, and what it replaced can come back', async ({ seller }) => {
  await seller.open('/');
  await seller.tap('Margin');
  await seller.fill({ 'Selling price': '7' });
  await seller.tap('Back', 'Target price');
  await seller.fill({ 'Unit cost': '30', 'Target margin': '40', Fee: '10', 'VAT rate': '20' });
  await seller.named('switch', 'Price includes VAT').check();
  await seller.tap('Open in Margin');
  await seller.finds({ 'Selling price': '75', Cost: '30', 'Platform fee': '10' });
  await seller.gets({ margin: '40.0%' });
  await seller.tap('Undo');
  await seller.finds({ 'Selling price': '7', Cost: '' });

  await seller.open('/discount');
  await seller.fill({ 'Selling price': '50', Cost: '20', Discount: '20' });
  await seller.sees('50% more sales');
  await seller.tap('Open in Margin');
  await seller.gets({ 'net-profit': '20.00', margin: '50.0%' });
});

test('Target takes a markup over 100% and a price ending', async ({ seller }) => {
  await seller.open('/target');
  await seller.tap('Other goals and price endings');
  await seller.choose('Markup');
  await seller.fill({ 'Unit cost': '1.20', 'Target markup': '250' });
  await seller.gets({ 'recommended-price': '4.20' });
  await seller.tap('.99');
  await seller.gets({ 'recommended-price': '4.99' });
  await seller.sees('a margin of 76.0%');
});

for (const [route, inputs, figures] of [
  ['/margin', { 'Selling price': '100' }, { 'net-profit': '96.80' }],
  ['/delivery', { 'Menu price': '100' }, { 'net-profit': '96.80' }],
  ['/discount', { 'Selling price': '100' }, { 'new-profit': '96.80' }],
  ['/target', { 'Unit cost': '100', 'Target margin': '0' }, { 'break-even': '103.30' }],
]) {
  test(`one tap applies a profile, fixed fee included, on ${route}`, async ({ seller }) => {
    await seller.open(route, shopSample());
    await seller.fill(inputs);
    await seller.tap('Craft market', 'Own shop');
    await seller.gets(figures);
    await seller.finds({ 'Payment fee': '2.9' });
  });
}

test('the slider tries prices, and changes the form only on Apply', async ({ seller, page }) => {
  await seller.open('/margin');
  await seller.fill({ 'Selling price': '100', Cost: '40', 'Platform fee': '10', Shipping: '5' });
  await seller.gets({ 'break-even': '50.00' });
  await seller.tap(/How low can I go/);
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(0, 500, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByTestId('trial-status')).toHaveText('Loss');
  await seller.tap('Close');
  await seller.finds({ 'Selling price': '100' });

  await seller.tap(/How low can I go/, /^Break-even/, 'Raise the price');
  await expect(page.getByTestId('trial-profit')).toHaveText('0.45');
  await seller.tap('Apply');
  await seller.finds({ 'Selling price': '50.5' });
});

test('the keypad inserts an exact result, or says why it cannot', async ({ seller }) => {
  await seller.open('/margin');
  await seller.tap('Calculator for Cost', '1', '8', 'Divide', '0', 'Insert');
  await seller.sees('Cannot divide by zero.');
  await seller.tap('Backspace', '1', '2', 'Plus', 'Decimal mark', '1', 'Equals', 'Insert');
  await seller.finds({ Cost: '1.6' });
});

test('Clear empties the form, and Undo brings it back', async ({ seller }) => {
  await seller.open('/vat');
  await seller.fill({ Amount: '9.99', 'VAT rate': '20' });
  await seller.choose('Amount is gross');
  await seller.sees('Rounding');
  await seller.tap('Clear');
  await seller.gets({ net: '—' });
  await seller.tap('Undo');
  await seller.gets({ net: '8.33', tax: '1.67' });
});

test('a long press copies a figure', async ({ seller, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seller.open('/margin');
  await seller.fill({ 'Selling price': '10', Cost: '12.5' });
  await seller.result('net-profit').click({ delay: 900 });
  await seller.sees('Copied −2.50');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('-2.50');
});
