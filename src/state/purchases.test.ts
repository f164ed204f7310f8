import { describe, expect, test, vi } from 'vitest';
import { shopSample } from '../../dev/samples';
import { launch } from '../../test/support/launch';
import { memoryStorage } from '../../test/support/memoryStorage';

async function start(proUnlocked, online = true) {
  const storage = memoryStorage({ settings: { ...shopSample().settings, proUnlocked } });
  const billing = Object.fromEntries(
    ['isOwned', 'buy', 'restore'].map((call) => [call, vi.fn(async () => 'unavailable')]),
  );
  const app = await launch(storage, { billing, network: { isOnline: async () => online } });
  return { ...app, billing, storage, cached: () => storage.parsed('settings').proUnlocked };
}

describe.each([true, false])('with Pro cached as %s', (cached) => {
  describe.each([
    ['check', 'isOwned'],
    ['buy', 'buy'],
    ['restore', 'restore'],
  ])('%s', (action, call) => {
    test.each([
      ['owned', true],
      ['notOwned', false],
      ['pending', cached],
      ['cancelled', cached],
      ['unavailable', cached],
    ])('answered %s leaves it %s', async (answer, unlocked) => {
      const app = await start(cached);
      app.billing[call].mockResolvedValue(answer);
      expect(await app.purchases[action]()).toBe(answer);
      expect(app.cached()).toBe(unlocked);
    });
  });

  test.each(['buy', 'restore'])('offline, %s is unavailable without asking the store', async (action) => {
    const app = await start(cached, false);
    expect(await app.purchases[action]()).toBe('unavailable');
    expect(app.billing[action]).not.toHaveBeenCalled();
    expect(app.cached()).toBe(cached);
  });
});

test('a slow check that began before a purchase does not take it back', async () => {
  const app = await start(false);
  let answerCheck;
  app.billing.isOwned.mockReturnValue(new Promise((resolve) => (answerCheck = resolve)));
  app.billing.buy.mockResolvedValue('owned');
  const check = app.purchases.check();
  await app.purchases.buy();
  answerCheck('notOwned');
  await check;
  expect(app.cached()).toBe(true);
});

test('an approval is picked up on returning to the foreground', async () => {
  const app = await start(false);
  app.billing.isOwned.mockResolvedValue('owned');
  await app.onVisibilityChange(true);
  expect(app.cached()).toBe(true);
});

test('a purchase unlocks Pro even if it cannot be cached', async () => {
  const app = await start(false);
  app.storage.refusesWrite = () => true;
  app.billing.buy.mockResolvedValue('owned');
  await app.purchases.buy();
  expect(app.purchases.store.getState().owned).toBe(true);
});
