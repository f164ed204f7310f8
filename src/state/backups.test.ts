import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { outcomeOf } from '@/logic/history/saved';
import { openBackup, writeBackup } from '@/logic/records/backup';
import { manySales } from '../../dev/largeHistory';
import { formatIn } from '../../dev/records';
import { cafeSample, shopSample } from '../../dev/samples';
import { fileOf, launch } from '../../test/support/launch';
import { memoryStorage } from '../../test/support/memoryStorage';
import { exportBackup, restoreFrom } from './backups';

const MADE_AT = '2027-01-07T12:00:00.000Z';
const [cafe, shop] = [cafeSample(), shopSample()];
const cafeFile = writeBackup(cafe, [], MADE_AT);
const restoredCafe = { ...cafe, settings: { ...cafe.settings, lastBackupAt: MADE_AT } };
const edited = (fields) => JSON.stringify({ ...JSON.parse(cafeFile), ...fields });
const restore = async (app, text) => restoreFrom(app, await openBackup(fileOf(text)));

describe('making a backup', () => {
  test('leaves out proUnlocked and records the time', async () => {
    const app = await launch(memoryStorage({ ...cafe, settings: { ...cafe.settings, proUnlocked: true } }));
    await exportBackup(app, 'shareFile');
    const [{ text }] = app.documents.shareFile.mock.calls[0];
    expect(text).not.toContain('proUnlocked');
    expect(app.data().settings.lastBackupAt).toBe(JSON.parse(text).exportedAt);
  });

  test('a cancelled one records nothing', async () => {
    const app = await launch(memoryStorage(cafe));
    app.documents.shareFile.mockResolvedValue('cancelled');
    await exportBackup(app, 'shareFile');
    expect([app.data().settings.lastBackupAt, app.toast()]).toEqual([null, null]);
  });

  test('is refused while the calculations are unreadable', async () => {
    const app = await launch(memoryStorage({ ...cafe, calculations: '{' }));
    await exportBackup(app, 'shareFile');
    expect(app.documents.shareFile).not.toHaveBeenCalled();
    expect(app.toast().message).toContain('No backup was made');
  });

  test('names what it leaves out, and restoring it keeps that part', async () => {
    const app = await launch(memoryStorage({ ...cafe, profiles: '{' }));
    await exportBackup(app, 'shareFile');
    expect(app.toast().message).toContain('fee profiles');
    const other = await launch(memoryStorage(shop));
    await restore(other, app.documents.shareFile.mock.calls[0][0].text);
    expect(other.data()).toMatchObject({ profiles: shop.profiles, ingredients: cafe.ingredients });
  });
});

describe('restoring', () => {
  test.each([
    ['as written', cafeFile],
    [
      're-saved with a BOM, CRLF and indents',
      `\ufeff${JSON.stringify(JSON.parse(cafeFile), null, '\t').replaceAll('\n', '\r\n')}\r\n`,
    ],
    ['with a forged proUnlocked', edited({ settings: { ...restoredCafe.settings, proUnlocked: true } })],
  ])('a backup %s replaces everything, and grants no Pro', async (_how, text) => {
    const storage = memoryStorage({ ...shop, calculations: 'damaged' });
    expect(await restore(await launch(storage), text)).toBeNull();
    expect((await launch(storage)).data()).toEqual(restoredCafe);
  });

  test('keeps Pro for its owner', async () => {
    const app = await launch(memoryStorage(), { billing: { isOwned: async () => 'owned' } });
    await restore(app, cafeFile);
    expect(app.data().settings.proUnlocked).toBe(true);
  });

  const [latte] = cafe.calculations;
  test.each([
    ['', 'It is empty.'],
    ['name,price', 'It is not JSON text'],
    [cafeFile.slice(0, -40), 'cut short'],
    ['null', 'no schema version'],
    ['[]', 'no schema version'],
    ['{"name":"marginwell"}', 'no schema version'],
    [edited({ schemaVersion: 2 }), 'Its schema version is 2'],
    [edited({ calculations: undefined }), 'Saved calculations: the list is missing.'],
    [edited({ calculations: [latte, latte] }), 'entry 2: its id is a duplicate'],
    [
      edited({ calculations: [{ ...latte, inputs: { ...latte.inputs, price: -1 } }] }),
      'entry 1: “inputs.price” is not valid',
    ],
    [
      edited({ calculations: [{ ...latte, inputs: { ...latte.inputs, quantity: 0 } }] }),
      '“inputs.quantity” is not valid',
    ],
    [edited({ calculations: [{ ...latte, type: 'cost' }] }), '“inputs.lines” is missing'],
    [edited({ calculations: [{ ...latte, updatedAt: 'yesterday' }] }), '“updatedAt” is not valid'],
    [edited({ profiles: [null] }), 'Fee profiles, entry 1'],
    [edited({ settings: { ...cafe.settings, decimals: 9 } }), 'Settings: “decimals” is not valid'],
  ])('bad file %# is refused with its cause', async (text, cause) => {
    expect((await openBackup(fileOf(text))).cause).toContain(cause);
  });

  test('a file over 10 MB is refused before it is read, and data over 1.8 MB before it is offered', async () => {
    const text = vi.fn();
    expect(await openBackup({ size: 10_000_001, text })).toEqual({ cause: 'It is larger than 10 MB.' });
    expect(text).not.toHaveBeenCalled();
    expect((await openBackup(fileOf(edited({ calculations: manySales(3000) })))).cause).toContain('1.8 MB');
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'a kill after %d writes of a full-size restore leaves all or nothing',
    async (writes) => {
      const calculations = [...cafe.calculations, ...manySales(2800)];
      const file = edited({ calculations });
      expect(Buffer.byteLength(file)).toBeGreaterThan(1_750_000);
      const storage = memoryStorage(shop);
      const app = await launch(storage);
      storage.refusesWrite = () => storage.writes.length >= writes;
      await restore(app, file);
      expect(storage.writes).toHaveLength(writes);

      storage.refusesWrite = () => false;
      await launch(storage);
      const expected = writes === 0 ? shop : { ...restoredCafe, calculations };
      expect(Object.fromEntries([...storage.values.keys()].map((key) => [key, storage.parsed(key)]))).toEqual(
        expected,
      );
    },
  );
});

// These files are never regenerated: every later release must open them with these figures.
test.each([
  ['backup-required-fields.json', ['45.00', '3,122', '25.00', '60.00', '2.00', '8.33']],
  [
    'backup-1.0.0.json',
    [
      '2.11',
      '2.67',
      '−0.16',
      '3.95',
      '0.89',
      '1.08',
      '0.19',
      '124.99',
      '11.34',
      '12.43',
      '−0.30',
      '20.00',
      '23.99',
    ],
  ],
])('%s opens whole', async (name, headlines) => {
  const text = readFileSync(`test/fixtures/${name}`, 'utf8');
  const { calculations, settings, simulation, profiles, ingredients = [] } = JSON.parse(text);
  const stored = { calculations, settings, simulation, profiles, ingredients };
  const restored = await launch(memoryStorage());
  expect(await restore(restored, text)).toBeNull();
  for (const app of [restored, await launch(memoryStorage(stored))]) {
    expect(app.data()).toMatchObject(stored);
    expect(
      app.data().calculations.map((item) => outcomeOf(item, formatIn(item.currency)).headline.text),
    ).toEqual(headlines);
  }
});
