import * as v from 'valibot';
import { checkData } from '@/logic/records/check';
import { DATA_KEYS, type DataChange, type DataKey } from '@/logic/records/data';
import type { KeyValueStorage } from '@/services/storage';
import { shapeProblems } from '@/wording/storage';

export const JOURNAL = 'journal';

export type StorageKey = DataKey | typeof JOURNAL;

export interface Unreadable {
  key: StorageKey;
  problem: string;
  /** Null when the read itself failed. */
  raw: string | null;
}

/** A missing key is an empty change. */
type KeyReading = { change: DataChange } | Unreadable;

const Json = v.pipe(v.string(), v.parseJson());
const Journal = v.record(v.picklist(DATA_KEYS), v.unknown());

export const causeOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

export const keysOf = (change: Partial<Record<DataKey, unknown>>) => DATA_KEYS.filter((key) => key in change);

export function checkChange(
  values: Partial<Record<DataKey, unknown>>,
): { change: DataChange } | { problem: string } {
  const change: DataChange = {};
  for (const key of keysOf(values)) {
    const checked = checkData(key, values[key]);
    if ('problem' in checked) return checked;
    Object.assign(change, { [key]: checked.value });
  }
  return { change };
}

export async function readKey(storage: KeyValueStorage, key: StorageKey): Promise<KeyReading> {
  let raw: string | null;
  try {
    raw = await storage.getItem(key);
  } catch (error) {
    return { key, raw: null, problem: shapeProblems.readFailed(key, causeOf(error)) };
  }
  if (raw === null) return { change: {} };

  const { success, output } = v.safeParse(Json, raw);
  const values = key === JOURNAL ? output : { [key]: output };
  const checked =
    success && v.is(Journal, values) ? checkChange(values) : { problem: shapeProblems.notJson(key) };
  return 'problem' in checked ? { key, raw, problem: checked.problem } : checked;
}
