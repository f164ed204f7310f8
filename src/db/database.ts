import { DATA_KEYS, type DataChange, type DataKey, type StoredData } from '@/logic/records/data';
import { STORAGE_LIMIT_BYTES, utf8Bytes } from '@/logic/records/limits';
import type { KeyValueStorage } from '@/services/storage';
import { writeProblems } from '@/wording/storage';
import { causeOf, checkChange, JOURNAL, keysOf, readKey, type StorageKey, type Unreadable } from './read';

export interface Contents {
  data: StoredData;
  /** These keys show their defaults, and nothing is written to them. */
  unreadable: Unreadable[];
}

export type Committed = { before: StoredData; after: StoredData } | { problem: string };

export type Commit = (edit: (data: StoredData) => DataChange, overwrite?: StorageKey[]) => Promise<Committed>;

export function openDatabase(
  storage: KeyValueStorage,
  defaults: StoredData,
  publish: (contents: Contents) => void,
) {
  let data = defaults;
  let unreadable: Unreadable[] = [];
  /** What the journal holds and the keys may not yet. */
  let journalled: DataChange = {};
  let queue: Promise<unknown> = Promise.resolve();
  const sizes = new WeakMap<object, number>();

  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  function serialise(value: object): string {
    const text = JSON.stringify(value);
    sizes.set(value, utf8Bytes(text));
    return text;
  }

  function bytesOf(contents: StoredData): number {
    return DATA_KEYS.reduce((total, key) => {
      if (!sizes.has(contents[key])) serialise(contents[key]);
      return total + (sizes.get(contents[key]) ?? 0);
    }, 0);
  }

  const textsOf = (contents: StoredData, keys: DataKey[]) =>
    keys.map((key) => [key, serialise(contents[key])] as const);

  async function finishJournal(texts: ReturnType<typeof textsOf>) {
    try {
      for (const [key, text] of texts) await storage.setItem(key, text);
      await storage.removeItem(JOURNAL);
      journalled = {};
    } catch {
      // The change is safe in the journal. The next write or launch finishes it.
    }
  }

  async function load() {
    const [journal, ...readings] = await Promise.all([
      readKey(storage, JOURNAL),
      ...DATA_KEYS.map((key) => readKey(storage, key)),
    ]);
    journalled = 'change' in journal ? journal.change : {};
    data = defaults;
    unreadable = [];
    for (const reading of [...readings, journal]) {
      if ('change' in reading) data = { ...data, ...reading.change };
      else if (!(reading.key in journalled)) unreadable.push(reading);
    }
    if (keysOf(journalled).length > 0) await finishJournal(textsOf(data, keysOf(journalled)));
    publish({ data, unreadable });
  }

  const commit: Commit = async (edit, overwrite = []) => {
    const before = data;
    const edited = { ...before, ...edit(before) };
    const changed = DATA_KEYS.filter((key) => edited[key] !== before[key] || overwrite.includes(key));
    if (changed.length + overwrite.length === 0) return { before, after: before };

    const written = DATA_KEYS.filter((key) => changed.includes(key) || key in journalled);
    const useJournal = written.length > 1 || keysOf(journalled).length > 0 || overwrite.includes(JOURNAL);
    // A journal that could not be fetched may still be replayed later, over whatever is written now.
    const locked = unreadable
      .filter(({ key, raw }) => (key === JOURNAL ? useJournal || raw === null : written.includes(key)))
      .map(({ key }) => key)
      .filter((key) => !overwrite.includes(key));
    if (locked.length > 0) return { problem: writeProblems.locked(locked) };

    const checked = checkChange(Object.fromEntries(changed.map((key) => [key, edited[key]])));
    if ('problem' in checked) return { problem: writeProblems.invalid(checked.problem) };
    const after = { ...before, ...checked.change };
    const texts = textsOf(after, written);
    // Settings have a fixed small size, and a full store must still record a backup or a purchase.
    const grows = bytesOf({ ...after, settings: before.settings }) > bytesOf(before);
    if (grows && bytesOf(after) > STORAGE_LIMIT_BYTES) return { problem: writeProblems.full };

    try {
      if (useJournal) {
        await storage.setItem(JOURNAL, `{${texts.map(([key, text]) => `"${key}":${text}`).join(',')}}`);
        journalled = { ...journalled, ...checked.change };
        await finishJournal(texts);
      } else {
        for (const [key, text] of texts) await storage.setItem(key, text);
      }
    } catch (error) {
      return { problem: writeProblems.failed(causeOf(error)) };
    }
    data = after;
    if (overwrite.length > 0) unreadable = unreadable.filter(({ key }) => !overwrite.includes(key));
    publish({ data, unreadable });
    return { before, after };
  };

  return {
    /** Reads every key, after finishing any change that was interrupted. */
    load: () => inTurn(load),
    /** Writes one change, all or nothing. `overwrite` names unreadable keys that the user agreed to lose. */
    commit: (...change: Parameters<Commit>) => inTurn(() => commit(...change)),
  };
}
