import { afterEach, describe, expect, test, vi } from 'vitest';
import { marginCalculator } from '@/logic/calculators/margin';
import { repricingChange } from '@/logic/recipes/repricing';
import { DATA_KEYS } from '@/logic/records/data';
import { manySales } from '../../dev/largeHistory';
import { formatIn, order, saved } from '../../dev/records';
import { cafeSample } from '../../dev/samples';
import { launch } from '../../test/support/launch';
import { memoryStorage } from '../../test/support/memoryStorage';
import { exportBackup, exportRawText, retryReading, startFresh } from './backups';

const cafe = cafeSample();
const mug = saved('margin', 'Mug', order(25, 10));
const draft = (price) => ({
  type: 'margin',
  form: { ...marginCalculator.blank(cafe.settings, formatIn()), price },
});

afterEach(() => vi.useRealTimers());

const DAMAGE = {
  'fails to read': (storage, key) => storage.failingReads.add(key),
  'is cut short': (storage, key) => storage.values.set(key, '[{"id":"a","na'),
  'is empty text': (storage, key) => storage.values.set(key, ''),
  'is null': (storage, key) => storage.values.set(key, 'null'),
  'has the wrong shape': (storage, key) => storage.values.set(key, '[{"id":7}]'),
};

describe.each([...DATA_KEYS, 'journal'])('when %s', (key) => {
  test.each(Object.keys(DAMAGE))('%s, nothing is written over it and nothing else is lost', async (way) => {
    const storage = memoryStorage(cafe);
    DAMAGE[way](storage, key);
    const untouched = storage.values.get(key);

    const app = await launch(storage, { billing: { isOwned: async () => 'owned' } });
    expect(app.unreadableKeys()).toEqual([key]);
    const refusal = await app.save(mug);
    await app.records.changeSettings({ defaultVat: 7 });
    await app.records.change(({ simulation }) => ({ simulation: { ...simulation, fixedCosts: 1 } }));
    await app.records.change(({ profiles, ingredients }) => ({
      profiles: [...profiles],
      ingredients: [...ingredients],
    }));
    app.drafts.put('margin', draft('5'));
    await exportBackup(app, 'shareFile');
    expect(storage.writes).not.toContain(key);
    expect(storage.values.get(key)).toBe(untouched);

    storage.failingReads.clear();
    const relaunched = await launch(storage);
    if (key === 'calculations') expect(refusal).toContain('could not be read');
    if (relaunched.unreadableKeys().includes('calculations')) return;
    expect(relaunched.data().calculations).toEqual(refusal ? cafe.calculations : [mug, ...cafe.calculations]);
  });
});

describe('recovery', () => {
  test('Retry brings the history back, and saving works again', async () => {
    const storage = memoryStorage(cafe);
    storage.failingReads.add('calculations');
    const app = await launch(storage);
    app.drafts.put('margin', draft('12'));
    storage.failingReads.clear();
    await retryReading(app);
    expect(await app.save(mug)).toBeNull();
    expect(storage.parsed('calculations')).toHaveLength(9);
    expect(app.drafts.store.getState().margin.form.price).toBe('12');
  });

  test('the raw text can be exported, and Start fresh erases only what was unreadable', async () => {
    const storage = memoryStorage({ ...cafe, calculations: '[{"broken', journal: '{' });
    const app = await launch(storage);
    await exportRawText(app);
    expect(app.documents.shareFile.mock.calls[0][0].text).toContain('[{"broken');
    expect(await startFresh(app)).toBeNull();
    const relaunched = await launch(storage);
    expect(relaunched.unreadableKeys()).toEqual([]);
    expect(relaunched.data()).toEqual({ ...cafe, calculations: [] });
  });
});

describe('writing', () => {
  test("the first launch stores the device's currency and its decimals, or else USD", async () => {
    const storage = memoryStorage();
    await launch(storage, { locale: { languageTag: 'ko-KR', currencyCode: 'KRW' } });
    expect((await launch(storage)).data().settings).toMatchObject({ currency: 'KRW', decimals: 0 });
    expect(
      (await launch(memoryStorage(), { locale: { languageTag: 'en', currencyCode: null } })).data().settings
        .currency,
    ).toBe('USD');
  });

  test('a failed write says why and changes nothing, and the next one works', async () => {
    const storage = memoryStorage(cafe);
    const app = await launch(storage);
    storage.refusesWrite = () => true;
    expect(await app.save(mug)).toContain('disk full');
    expect(app.data()).toEqual(cafe);
    storage.refusesWrite = () => false;
    expect(await app.save(mug)).toBeNull();
  });

  test('overlapping saves all land', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    await Promise.all(manySales(25).map(app.save));
    expect((await launch(storage)).data().calculations).toHaveLength(25);
  });

  test('a record that could not be read back is never written', async () => {
    const app = await launch(memoryStorage());
    expect(await app.save({ ...mug, inputs: order(NaN, 1) })).toContain('“inputs.price” is not valid');
    expect(await app.save({ ...mug, name: '🍩'.repeat(61) })).toContain('“name” is not valid');
    expect(await app.save({ ...mug, name: '🍩'.repeat(60) })).toBeNull();
  });

  test('a journal that could not be finished never undoes a later save', async () => {
    const storage = memoryStorage(cafe);
    const app = await launch(storage);
    storage.refusesWrite = (key) => key === 'simulation';
    await app.records.deleteCalculation(cafe.calculations[0]);
    expect(await app.save(mug)).toBeNull();
    storage.refusesWrite = () => false;
    expect((await launch(storage)).data()).toEqual(app.data());
    expect(storage.parsed('calculations')[0].name).toBe('Mug');
    expect(storage.values.has('journal')).toBe(false);
  });

  test('typing writes once it pauses, or at once when the app leaves the screen', async () => {
    const storage = memoryStorage(cafe);
    const app = await launch(storage);
    vi.useFakeTimers();
    for (const price of ['1', '12', '12,', '12,5']) {
      app.drafts.put('margin', draft(price));
      await vi.advanceTimersByTimeAsync(200);
    }
    expect(storage.writes).toEqual([]);
    await vi.advanceTimersByTimeAsync(500);
    expect(storage.writes).toEqual(['drafts']);
    app.drafts.put('margin', draft('99'));
    await app.onVisibilityChange(false);
    expect(storage.parsed('drafts').margin.form.price).toBe('99');
  });
});

describe('the 1.8 MB limit', () => {
  test('2,500 calculations with four fees each fit', async () => {
    const storage = memoryStorage();
    expect(
      await (await launch(storage)).records.attempt(() => ({ calculations: manySales(2500) })),
    ).toBeNull();
    expect((await launch(storage)).data().calculations).toHaveLength(2500);
  });

  test('past it a save is refused, while delete and backup still work', async () => {
    const storage = memoryStorage({ calculations: manySales(2850) });
    expect(Buffer.byteLength(storage.values.get('calculations'))).toBeGreaterThan(1_800_000);
    const app = await launch(storage);
    expect(await app.save(mug)).toContain('limited to 1.8 MB');
    await exportBackup(app, 'shareFile');
    expect(storage.parsed('settings').lastBackupAt).not.toBeNull();
    expect(await app.records.deleteCalculation(app.data().calculations[0])).toBe(true);
    expect(storage.parsed('calculations')).toHaveLength(2849);
  });
});

describe('Undo', () => {
  test.each(['latte', 'latte-recipe'])(
    'brings back %s with its links and its place in the simulation',
    async (id) => {
      const storage = memoryStorage(cafe);
      const app = await launch(storage);
      await app.records.deleteCalculation(cafe.calculations.find((item) => item.id === id));
      expect(JSON.stringify(app.data())).not.toContain(`"${id}"`);
      await app.toast().undo();
      expect((await launch(storage)).data()).toEqual(cafe);
    },
  );

  test('takes back a price change everywhere, and keeps what was done since', async () => {
    const app = await launch(memoryStorage(cafe));
    const repricing = {
      source: { ...cafe.ingredients[1], price: 1.8 },
      skipped: new Set(),
      decimals: 2,
      updatedAt: '2027-02-01T00:00:00.000Z',
    };
    await app.records.attemptWithUndo(
      (data) => repricingChange(data, repricing),
      () => ({ message: 'Done' }),
    );
    expect(app.data().calculations[0].inputs.cost).toBe(1.0568);
    await app.records.rename('latte', 'Flat white');
    await app.save(mug);
    await app.toast().undo();
    const [latte, ...others] = cafe.calculations;
    expect(app.data()).toEqual({ ...cafe, calculations: [mug, { ...latte, name: 'Flat white' }, ...others] });
  });
});
