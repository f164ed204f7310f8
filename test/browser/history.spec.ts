import { manySales } from '../../dev/largeHistory';
import { cafeSample } from '../../dev/samples';
import { expect, test } from '../support/seller';

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  for (const [route, inputs, figures] of [
    [
      '/margin',
      {
        'Selling price': '3,125',
        Cost: '1',
        Quantity: '1000',
        'Platform fee': '1,125',
        Discount: '2',
        'VAT rate': '19',
      },
      { 'net-revenue': '3.062,50' },
    ],
    [
      '/delivery',
      { 'Menu price': '3,125', Cost: '1', 'Delivery fee': '1,125', Packaging: '0,5' },
      { 'net-profit': '0,50' },
    ],
    ['/target', { 'Unit cost': '3,125', 'Target margin': '37,5', Fee: '12,5' }, { 'net-price': '6,25' }],
    ['/discount', { 'Selling price': '3,125', Cost: '1', Discount: '20' }, { 'new-price': '2,50' }],
    [
      '/cost',
      { Name: 'Mehl', Quantity: '8', 'Unit price': '3,125', 'Batch yield': '5' },
      { 'unit-cost': '5,00' },
    ],
    ['/vat', { Amount: '3,125', 'VAT rate': '20' }, { gross: '3,75' }],
  ]) {
    test(`${route} saves and reloads 3.125`, async ({ seller }) => {
      await seller.open(route);
      await seller.fill(inputs);
      await seller.save('');
      await seller.open('/history');
      await expect(seller.items).toContainText(/^[A-Za-z ]+ \d{1,2} \w{3} \d{4}/);
      await seller.items.click();
      await seller.finds(inputs);
      await seller.gets(figures);
    });
  }
});

test('an opened item offers Update and Save as new, and leaves the unsaved form alone', async ({
  seller,
}) => {
  await seller.open('/', cafeSample());
  await seller.tap('Margin');
  await seller.fill({ 'Selling price': '77' });
  await seller.tap('Back');
  await seller.tab('History');
  await seller.items.first().click();
  await seller.fill({ 'Selling price': '4.8' });
  await seller.tap('Save', 'Update');
  await seller.sees('Saved');
  await seller.fill({ 'Selling price': '6' });
  await seller.tap('Save');
  await seller.fill({ Name: 'Large latte' });
  await seller.tap('Save as new', 'Back');
  await expect(seller.items).toContainText([/^Large latte\+4\.11/, /^Latte\+3\.11/]);
  await expect(seller.items).toHaveCount(9);
  await seller.tab('Home');
  await seller.tap('Margin');
  await seller.finds({ 'Selling price': '77' });
});

test('leaving an edited item keeps the saved one, and Undo reopens the changes', async ({ seller }) => {
  await seller.open('/history', cafeSample());
  await seller.items.first().click();
  await seller.fill({ 'Selling price': '9' });
  await seller.tap('Back', 'Undo');
  await seller.finds({ 'Selling price': '9' });
  await seller.page.goBack();
  await seller.items.first().click();
  await seller.finds({ 'Selling price': '3.6' });
});

test('an unsaved form survives the app being killed', async ({ seller }) => {
  await seller.open('/delivery');
  await seller.fill({ 'Menu price': '12,', Cost: 'abc' });
  await expect.poll(async () => (await seller.stored('drafts'))?.delivery.form.cost).toBe('abc');
  await seller.open('/delivery');
  await seller.finds({ 'Menu price': '12,', Cost: 'abc' });
});

test('a double tap on Save makes one item', async ({ seller }) => {
  await seller.open('/vat');
  await seller.fill({ Amount: '1' });
  await seller.tap('Save');
  await seller.page.getByRole('dialog').getByRole('button', { name: 'Save' }).dblclick();
  await expect.poll(() => seller.stored('calculations')).toHaveLength(1);
});

test('search, filters, the star and sorting, and a CSV of what is listed', async ({ seller }) => {
  await seller.open('/history', cafeSample());
  await seller.fill({ 'Search by name': 'CREME brulee' });
  await expect(seller.items).toHaveText([/Crème brûlée/]);
  const csv = await seller.download('Export CSV');
  expect(csv.text.split('\r\n')).toEqual([
    expect.stringContaining('Net profit'),
    expect.stringContaining(',-0.16,-6.9,Loss'),
  ]);

  await seller.tap('Cost');
  await seller.sees('No matches');
  await seller.tap('Show everything');
  await seller.named('checkbox', 'Frequent: Banana bread').click();
  await seller.tap('Frequent', 'Sort');
  await seller.choose('Name');
  await expect(seller.items).toHaveText([/^Banana bread/, /^Latte\+/, /^Latte recipe/]);
});

test('a swipe renames or deletes, and delete has Undo', async ({ seller, page }) => {
  async function swipe(row) {
    await row.hover();
    const { y, height } = await row.boundingBox();
    await page.mouse.down();
    await page.mouse.move(20, y + height / 2, { steps: 12 });
    await page.mouse.up();
  }
  await seller.open('/history', cafeSample());
  await swipe(seller.items.nth(3));
  await seller.tap('Rename');
  await seller.fill({ Name: 'Lemon loaf' });
  await seller.tap('Save');
  await expect(seller.items.nth(3)).toContainText('Lemon loaf');

  await swipe(seller.items.nth(2));
  await seller.tap('Delete');
  await expect(seller.items).toHaveCount(7);
  await seller.tap('Undo');
  await expect(seller.items.nth(2)).toContainText('Crème brûlée');
  await seller.items.nth(2).click();
  await seller.finds({ Discount: '50' });
});

test.describe('with 2,500 items', () => {
  test.beforeEach(({ seller }) => seller.open('/history', { calculations: manySales(2500) }));

  test('the header counts all items', async ({ seller }) => {
    await seller.sees('2500 items');
  });

  test('scrolling past row 100 keeps fewer than 60 rows mounted', async ({ seller, page }) => {
    const rowWithThreeDigitIndex = page.getByText(/, [a-z ]+ \d{3}$/).first();
    // Not mouse.wheel: after it, headless Chromium can stop firing requestIdleCallback, which FlatList needs on web.
    await expect(async () => {
      await seller.items.last().scrollIntoViewIfNeeded();
      await expect(rowWithThreeDigitIndex).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [50] });
    expect(await seller.items.count()).toBeLessThan(60);
  });

  test('a search after scrolling shows its match in the viewport', async ({ seller }) => {
    await seller.items.nth(15).scrollIntoViewIfNeeded();
    await seller.fill({ 'Search by name': '2111' });
    await expect(seller.items).toHaveCount(1);
    await expect(seller.items).toBeInViewport();
  });
});
