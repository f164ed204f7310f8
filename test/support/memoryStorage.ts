const ANDROID_READ_LIMIT = 2_000_000;

/** An in-memory AsyncStorage. Like Android's, it writes a value over 2 MB and then cannot read it. */
export function memoryStorage(initial = {}) {
  const values = new Map(
    Object.entries(initial).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

  const storage = {
    values,
    writes: [],
    failingReads: new Set(),
    /** Return true to refuse a write. */
    refusesWrite: (_key) => false,
    parsed: (key) => JSON.parse(values.get(key) ?? 'null'),

    async getItem(key) {
      const value = values.get(key) ?? null;
      if (storage.failingReads.has(key)) throw new Error('disk I/O error');
      if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    setItem: (key, value) => write(key, () => values.set(key, value)),
    removeItem: (key) => write(key, () => values.delete(key)),
  };

  async function write(key, apply) {
    await Promise.resolve();
    if (storage.refusesWrite(key)) throw new Error('disk full');
    storage.writes.push(key);
    apply();
  }

  return storage;
}
