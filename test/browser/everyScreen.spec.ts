import { AxeBuilder } from '@axe-core/playwright';
import { cafeSample } from '../../dev/samples';
import { expect, test, withPro } from '../support/seller';
import { TOUR } from '../support/tour';

/** Figures and typed numbers that are cut short or run off the screen. */
const clippedFigures = () =>
  [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => getComputedStyle(element).fontVariantNumeric === 'tabular-nums')
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > innerWidth || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.textContent || element.value);

test.describe('at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

  for (const [name, route, data, arrive] of TOUR) {
    test(`${name} passes axe in light and dark, and clips no figure`, async ({ seller, page }) => {
      await seller.open(route, data);
      await page.getByRole('heading').first().waitFor();
      await arrive?.(seller);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await expect(page.getByRole('heading').first()).toHaveCSS(
          'color',
          colorScheme === 'dark' ? 'rgb(255, 255, 255)' : 'rgb(0, 0, 0)',
        );
        await page.screenshot({ path: test.info().outputPath(`${colorScheme}.png`) });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect(
          serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`)),
        ).toEqual([]);
      }
      expect(await page.evaluate(clippedFigures)).toEqual([]);
    });
  }
});

test('every route opens directly and has a way back to Home', async ({ seller, page }) => {
  await seller.open('/', withPro(cafeSample()));
  const routes = new Set(TOUR.map(([, route]) => route.split('?')[0]));
  for (const route of [...routes].filter((path) => !['/', '/history', '/settings'].includes(path))) {
    await seller.open(route);
    await seller.tap('Back');
    await expect(page).toHaveURL('/');
  }
});

test('a result is announced once typing pauses, not on each key', async ({ seller, page }) => {
  await page.clock.install();
  await seller.open('/margin');
  await seller.field('Selling price').click();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const key of '125') {
    await page.keyboard.type(key);
    await page.clock.runFor(600);
    await expect(page.getByTestId('announcement')).toHaveText('');
  }
  await page.clock.resume();
  await expect(page.getByTestId('announcement')).toHaveText('Net profit 125.00 USD, Profit');
});

test.describe('when a screen throws', () => {
  test.use({ expectedError: 'broken on purpose' });

  test('there is a way back, and what was typed is kept', async ({ seller, page }) => {
    await seller.open('/');
    await seller.tap('Margin');
    await seller.fill({ Cost: '40', 'Selling price': '1' });
    await page.evaluate(() => {
      window.workingBigInt = BigInt;
      window.BigInt = () => {
        throw new Error('broken on purpose');
      };
    });
    await seller.fill({ 'Selling price': '100' });
    await seller.sees('Something went wrong');
    await seller.tap('Go to Home');
    await seller.sees('Pro tools');
    await page.evaluate(() => (window.BigInt = window.workingBigInt));
    await seller.tap('Margin');
    await seller.gets({ 'net-profit': '60.00' });
  });
});
