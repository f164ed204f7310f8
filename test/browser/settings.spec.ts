import { cafeSample } from '../../dev/samples';
import { writeBackup } from '../../src/logic/records/backup';
import { expect, test } from '../support/seller';

async function chooseCurrency(seller, search, name) {
  await seller.open('/settings');
  await seller.tap(/^Currency/);
  await seller.fill({ 'Search by name or code': search });
  await seller.tap(name);
  await expect(seller.page.getByRole('dialog')).toHaveCount(0);
}

test('an item saved in KRW still reads in KRW after the setting changes to USD', async ({ seller }) => {
  await chooseCurrency(seller, 'krw', /KRW$/);
  await seller.open('/margin');
  await seller.fill({ 'Selling price': '20000', Cost: '9000' });
  await seller.save('치킨');
  await chooseCurrency(seller, 'us dollar', 'US Dollar USD');
  await seller.open('/history');
  await expect(seller.items).toContainText('+11,000 KRW');
  await seller.items.click();
  await seller.gets({ 'net-profit': '11,000' });
  await seller.tap('Save', 'Update');
  await seller.sees('Saved');
  expect(await seller.stored('calculations')).toMatchObject([{ currency: 'KRW' }]);
});

test('the defaults reach new forms, and the banner stays dismissed', async ({ seller }) => {
  await seller.open('/');
  await seller.tap('Dismiss');
  await seller.tab('Settings');
  await seller.choose('3');
  await seller.named('switch', 'Prices include VAT').click();
  await seller.fill({ 'Default VAT rate': '7,7' });
  await seller.tab('Home');
  await seller.tap('Margin');
  await seller.fill({ 'Selling price': '100' });
  await seller.gets({ vat: '7.149' });
  await seller.open('/');
  await seller.sees('Pro tools');
  await expect(seller.named('button', 'Dismiss')).toHaveCount(0);
});

test('a default VAT rate that ends up invalid stores none of its first digits', async ({ seller }) => {
  await seller.open('/settings', cafeSample());
  await seller.fill({ 'Default VAT rate': '15' });
  await expect.poll(() => seller.stored('settings')).toMatchObject({ defaultVat: 15 });
  await seller.fill({ 'Default VAT rate': '150' });
  await seller.sees('between 0 and 100');
  await expect.poll(() => seller.stored('settings')).toMatchObject({ defaultVat: 20 });
});

test('a fee profile is added from an example, edited, and deleted with Undo', async ({ seller }) => {
  await seller.open('/settings');
  await seller.tap(
    'Add fee profile',
    'Marketplace',
    'Close',
    'Keep editing',
    'Save',
    /^Marketplace Platform 10% \+ 0.30/,
  );
  await seller.fill({ 'Fixed fee': '0,45' });
  await seller.tap('Save', /^Marketplace Platform 10% \+ 0.45/, 'Delete profile');
  await expect.poll(() => seller.stored('profiles')).toEqual([]);
  await seller.tap('Undo');
  await expect
    .poll(() => seller.stored('profiles'))
    .toMatchObject([
      { name: 'Marketplace', percentFee: 10, fixedFee: 0.45, paymentPercent: 3, currency: 'USD' },
    ]);
});

test('a failed write keeps the form and says why', async ({ seller, page }) => {
  await seller.open('/margin', cafeSample());
  await seller.fill({ 'Selling price': '5' });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('no space left');
    };
  });
  await seller.tap('Save');
  await seller.fill({ Name: 'Scone' });
  await seller.tap('Save');
  await seller.sees('Not saved. The device could not write it (no space left)');
  await seller.finds({ Name: 'Scone', 'Selling price': '5' });
});

test.describe('with a damaged history', () => {
  const DAMAGED = '[{"id":"latte","ty';
  test.beforeEach(({ seller }) => seller.open('/', { calculations: DAMAGED }));

  test('calculators work, Save does not overwrite it, and Start fresh asks first', async ({ seller }) => {
    await seller.tap('VAT');
    await seller.fill({ Amount: '10' });
    await seller.tap('Save');
    await seller.field('Name').press('Enter');
    await seller.sees('saving would overwrite it');
    await seller.tap('Close', 'Back', 'Retry');
    await seller.sees('It still cannot be read.');
    expect((await seller.download('Export the raw text')).text).toBe(DAMAGED);

    await seller.tap('Start fresh', 'Erase and start fresh', 'VAT');
    await seller.save('Receipt');
    expect(await seller.stored('calculations')).toMatchObject([{ name: 'Receipt' }]);
  });

  test('a backup can be restored from the notice', async ({ seller }) => {
    await seller.pickFile('Restore a backup', writeBackup(cafeSample(), [], '2027-01-07T12:00:00.000Z'));
    await seller.tap('Replace my data');
    await seller.tab('History');
    await expect(seller.items).toHaveCount(8);
  });
});
