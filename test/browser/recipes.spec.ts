import { createLongRecipe } from '../../dev/largeHistory';
import { cafeSample } from '../../dev/samples';
import { expect, test } from '../support/seller';

async function addPackLine(seller, name, unit, inputs) {
  await seller.tap('From a pack', /^Pack size unit/, unit);
  await seller.fill({ Name: name, ...inputs });
  await seller.tap('Save as ingredient');
  await seller.sees(`Linked to “${name}”`);
}

test("an owner's whole job: two drinks, a milk price rise, a backup and a restore", async ({
  seller,
  page,
}) => {
  await seller.open('/settings');
  await seller.fill({ 'Default VAT rate': '20' });
  await seller.named('switch', 'Prices include VAT').click();
  await seller.tab('Home');
  await seller.tap('Cost');
  await addPackLine(seller, 'Beans', 'kg', {
    'Pack price': '22.00',
    'Pack size': '1',
    'Amount used': '18',
    Waste: '5',
  });
  await seller.tap('Add line');
  await addPackLine(seller, 'Milk', 'L', {
    'Pack price': '1.20',
    'Pack size': '1',
    'Amount used': '250',
    Waste: '10',
  });
  await seller.tap('Add line');
  await addPackLine(seller, 'Cups', 'pc', { 'Pack price': '70.00', 'Pack size': '500', 'Amount used': '1' });
  await seller.gets({ 'unit-cost': '0.89' });
  await seller.save('Latte recipe');
  await seller.tap('Use in Margin');
  await seller.fill({ 'Selling price': '3.60' });
  await seller.gets({ margin: '70.3%' });
  await seller.save('Latte in store');

  await seller.tap('Back', 'Clear', 'Ingredient or recipe', /^Beans/);
  await seller.fill({ 'Amount used': '18' });
  await seller.tap('Ingredient or recipe', /^Milk/);
  await seller.fill({ 'Amount used': '90' });
  await seller.gets({ 'unit-cost': '0.54' });
  await seller.save('Cortado recipe');
  await seller.tap('Use in Delivery');
  await seller.fill({ 'Menu price': '3.60', 'Platform fee': '30' });
  await seller.save('Cortado delivered');

  await seller.tap('Back', 'Back', /^Ingredients/, /^Milk Used in 2 recipes/);
  await seller.fill({ 'Pack price': '1.80' });
  await seller.tap('Save');
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveText([
    /Latte in store.*0\.89 → 1\.06.*70\.3% → 64\.8%.*Charge 4\.28/,
    /Cortado delivered.*46\.1% → 44\.1%/,
    /Latte recipe/,
    /Cortado recipe/,
  ]);
  expect(await seller.stored('ingredients')).toContainEqual(
    expect.objectContaining({ name: 'Milk', price: 1.2 }),
  );
  await seller.tap('Update 4 items', 'Back');
  await seller.tab('Settings');
  const backup = await seller.download('Export backup');

  await page.evaluate(() => localStorage.clear());
  await seller.open('/settings');
  await seller.pickFile('Restore from a backup', backup.text);
  await seller.tap('Replace my data');
  await seller.tab('History');
  await seller.tap(/^Latte in store/);
  await seller.gets({ margin: '64.8%', 'total-cost': '1.06' });
  await seller.sees('Linked to “Latte recipe”');
  await seller.fill({ Cost: '1' });
  await expect(seller.text('Linked to')).toHaveCount(0);
  expect(await seller.stored('ingredients')).toContainEqual(
    expect.objectContaining({ name: 'Milk', price: 1.8 }),
  );
});

test('updating a recipe previews what uses it, skips what is unticked, and can be undone', async ({
  seller,
}) => {
  const cafe = cafeSample();
  await seller.open('/cost?id=vanilla-syrup', cafe);
  await seller.fill({ 'Batch yield': '10' });
  await seller.tap('Save', 'Update');
  await seller.named('checkbox', /^Two vanilla lattes/).click();
  await seller.tap('Update 1 item');
  await seller.sees('updated 1 item');
  const stored = await seller.stored('calculations');
  expect(
    stored.filter((item, at) => item.updatedAt !== cafe.calculations[at].updatedAt).map(({ id }) => id),
  ).toEqual(['vanilla-latte-recipe', 'vanilla-syrup']);
  await seller.tap('Undo');
  await seller.finds({ 'Batch yield': '35' });
  expect(await seller.stored('calculations')).toEqual(cafe.calculations);
});

test('a recipe takes portions of another, but a loop is refused by name', async ({ seller }) => {
  await seller.open('/cost?id=vanilla-syrup', cafeSample());
  await seller.tap('Ingredient or recipe', /^Vanilla latte recipe/);
  await seller.sees('“Vanilla latte recipe” already uses “Vanilla syrup”');
  await seller.open('/cost');
  await seller.tap('Ingredient or recipe', /^Vanilla syrup/);
  await seller.fill({ 'Portions used': '35' });
  await seller.gets({ 'unit-cost': '6.65' });
  await seller.tap('Remove Vanilla syrup');
  await seller.gets({ 'unit-cost': '—' });
  await seller.tap('Undo');
  await seller.gets({ 'unit-cost': '6.65' });
});

test('a 10-line recipe opens with every line expanded', async ({ seller, page }) => {
  await seller.open('/cost?id=long-recipe', { calculations: [createLongRecipe(10)] });
  await expect(page.getByRole('group', { name: /^Line/ })).toHaveCount(10);
});

test.describe('an 11-line recipe', () => {
  test.beforeEach(({ seller }) =>
    seller.open('/cost?id=long-recipe', { calculations: [createLongRecipe(11)] }),
  );

  test('opens with every line collapsed', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Spice/, expanded: false })).toHaveCount(11);
  });

  test('expands only the tapped line', async ({ seller, page }) => {
    await seller.tap(/^Spice 3 /);
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Spice 3');
  });

  test('shows an added line expanded', async ({ seller, page }) => {
    await seller.tap('Add line');
    await expect(page.getByRole('group', { name: 'Line 12' })).toBeVisible();
  });

  test('keeps an invalid line expanded after a restart', async ({ seller, page }) => {
    await seller.tap(/^Spice 3 /);
    await seller.fill({ Quantity: 'abc' });
    await expect.poll(() => seller.stored('drafts')).not.toBeNull();
    await page.reload();
    await seller.finds({ Name: 'Spice 3', Quantity: 'abc' });
  });

  test('saves the collapsed lines unchanged', async ({ seller }) => {
    const expectedLines = createLongRecipe(11).inputs.lines;
    expectedLines[2].qty = 99;
    await seller.tap(/^Spice 3 /);
    await seller.fill({ Quantity: '99' });
    await seller.tap('Save', 'Update');
    await expect
      .poll(async () => (await seller.stored('calculations'))[0].inputs.lines)
      .toEqual(expectedLines);
  });
});
