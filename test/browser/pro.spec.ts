import { ACCOUNT_KEY } from '../../dev/localBilling';
import { order, saved } from '../../dev/records';
import { cafeSample, shopSample } from '../../dev/samples';
import { printedReport } from '../support/pdf';
import { expect, test, withPro } from '../support/seller';

const { settings } = shopSample();

test('a direct link shows the Paywall, and a purchase goes on to the tool and survives a reload', async ({
  seller,
  page,
}) => {
  await seller.open('/pro/summary', shopSample());
  await seller.tap('Restore purchase');
  await seller.sees('No earlier purchase was found');
  await seller.tap(/^Buy/, 'Fail as unreachable');
  await seller.sees('Store unavailable, try later.');
  await seller.tap(/^Buy/, 'Leave it pending');
  await seller.sees('awaiting approval');
  await seller.tap(/^Buy/, 'Complete the purchase');
  await expect(page).toHaveURL('/pro/summary');
  await page.reload();
  await seller.gets({ count: '5' });
});

test('an unreachable store keeps Pro, and a refund takes it away', async ({ seller, page }) => {
  await seller.open('/settings', { ...withPro({ settings }), [ACCOUNT_KEY]: 'unavailable' });
  await seller.tap('Restore purchase');
  await seller.sees('Store unavailable, try later.');
  await seller.sees('Unlocked');
  await seller.open('/pro/structure', { [ACCOUNT_KEY]: 'notOwned' });
  await expect(page).toHaveURL(/paywall/);
});

test('a simulation is built, touched and stored, and follows a delete and its Undo', async ({
  seller,
  page,
}) => {
  const calculations = [
    saved('margin', 'Birdbath', order(100, 20)),
    saved('margin', 'Chicken', order(20000, 9000), { currency: 'KRW' }),
  ];
  await seller.open('/pro/simulation', withPro({ settings, calculations }));
  await seller.tap('Add item');
  await expect(seller.named('button', 'Chicken In KRW, not USD')).toBeDisabled();
  await seller.tap(/^Birdbath/);
  await seller.fill({ 'Units a month: Birdbath': '250', 'Fixed costs': '18,000', Growth: '5' });
  await seller.gets({
    'break-even-units': '225',
    'monthly-profit': '2,000.00',
    'monthly-revenue': '25,000.00',
    'month-profit': '16,206.79',
  });
  await page.getByRole('img', { name: /Line graph/ }).click({ position: { x: 62, y: 80 } });
  await seller.gets({ 'month-profit': '3,000.00' });

  await seller.tap('Back');
  await seller.tab('History');
  await seller.tap('More actions for Birdbath', 'Delete');
  await seller.sees('dropped from the monthly simulation');
  expect(await seller.stored('simulation')).toMatchObject({ items: [], fixedCosts: 18000 });
  await seller.tap('Undo');
  await expect(seller.items).toHaveCount(2);
  await seller.open('/pro/simulation');
  await seller.gets({ 'monthly-profit': '2,000.00' });
});

test('a simulation keeps its currency until it is started over', async ({ seller }) => {
  await seller.open('/pro/simulation', withPro({ ...cafeSample(), settings }));
  await seller.sees('This simulation is in EUR');
  await seller.tap('Start over in USD');
  await seller.sees('Save a sale first');
  await seller.tap('Undo');
  await seller.gets({ 'monthly-profit': '−291.19' });
  expect(await seller.stored('simulation')).toEqual(cafeSample().simulation);
});

test('a comparison ranks a typed or a saved product', async ({ seller }) => {
  await seller.open('/pro/comparison', withPro(shopSample()));
  await seller.fill({ 'Selling price': '100', Cost: '45' });
  await seller.gets({ 'platform-1': '51.80', 'platform-2': '45.05' });
  await seller.sees('6.75 less. Charge 107.46 to match.');
  await seller.tap(/Use a saved item/, /^Stoneware mug/);
  await seller.gets({ 'platform-2': '11.34' });
  await seller.tap('PDF');
  expect((await printedReport(seller)).pages).toEqual([expect.stringContaining('1. Own shop')]);
  await seller.named('checkbox', /^Own shop/).click();
  await seller.named('checkbox', /^Craft market/).click();
  await seller.sees('at least two fee profiles');
});

test('the structure follows the chosen item, and the summary opens its items', async ({ seller }) => {
  await seller.open('/pro/structure', withPro(shopSample()));
  await seller.gets({ cost: '10.00', fees: '11.66', tax: '2.64', profit: '11.34', 'buyer-pays': '35.64' });
  await seller.tap(/Change/, /^Sticker sheet/);
  await expect(seller.named('img', /Shortfall 20.0%/)).toBeVisible();
  await seller.open('/pro/summary');
  await seller.tap(/^Sticker sheet/);
  await seller.finds({ 'Selling price': '1.5' });
});
