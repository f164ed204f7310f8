import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { ACCOUNT_KEY } from '../../dev/localBilling';

export { expect };

export const withPro = (data) => ({
  ...data,
  settings: { ...data.settings, proUnlocked: true },
  [ACCOUNT_KEY]: 'owned',
});

/** What a seller does, by the names that they see. Of equal names the last wins, which is the top sheet's. */
export function sellerOn(page) {
  const named = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const field = (label) => named('textbox', label);
  const result = (id) => page.getByTestId(`result-${id}`).filter({ visible: true });
  const text = (words) => page.getByText(words).filter({ visible: true }).first();

  const seller = {
    page,
    named,
    field,
    result,
    text,
    items: page.getByTestId('history-item'),
    sees: (words) => expect(text(words)).toBeVisible(),
    choose: (name) => named('radio', name).click(),
    tab: (name) => named('tab', name).click(),
    stored: (key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),

    /** Launches the app at a route, first putting `data` on the device. */
    async open(route, data) {
      if (data) {
        await page.goto('/metadata.json');
        const entries = Object.entries(data).map(([key, value]) => [
          key,
          typeof value === 'string' ? value : JSON.stringify(value),
        ]);
        await page.evaluate(
          (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
          entries,
        );
      }
      await page.goto(route);
    },

    async tap(...names) {
      for (const name of names) await named('button', name).click();
    },

    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },

    async gets(figures) {
      for (const [id, figure] of Object.entries(figures)) await expect(result(id)).toHaveText(figure);
    },

    async finds(values) {
      for (const [label, value] of Object.entries(values)) await expect(field(label)).toHaveValue(value);
    },

    async save(name) {
      await seller.tap('Save');
      await page.getByRole('dialog').getByRole('textbox').fill(name);
      await seller.tap('Save');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },

    async download(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), seller.tap(name)]);
      return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
    },

    async pickFile(name, content) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), seller.tap(name)]);
      await chooser.setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
    },
  };
  return seller;
}

/** Every test also fails on an error in the page, or on a request to any other origin. */
export const test = base.extend({
  expectedError: [null, { option: true }],
  async seller({ page, baseURL, expectedError }, provide) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !message.location().url.endsWith('favicon.ico') &&
        faults.push(message.text()),
    );
    page.on('request', (request) => new URL(request.url()).origin === baseURL || faults.push(request.url()));
    await provide(sellerOn(page));
    expect(faults.filter((fault) => !expectedError || !fault.includes(expectedError))).toEqual([]);
  },
});
