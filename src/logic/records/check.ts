import * as v from 'valibot';
import { shapeProblems } from '@/wording/storage';
import {
  CalculationSchema,
  type DataKey,
  IngredientSchema,
  ProfileSchema,
  SettingsSchema,
  SimulationSchema,
  type StoredData,
} from './data';
import { DraftSchema } from './forms';

type Checked<Value> = { value: Value } | { problem: string };

// Records are immutable, so a save checks only the ones that it has not met.
const alreadyValid = new WeakSet<object>();

function checkValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: unknown,
  place: string,
): Checked<Value> {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return { value: result.output };
  const [issue] = result.issues;
  return { problem: shapeProblems.badValue(place, v.getDotPath(issue), issue.input === undefined) };
}

function checkList(
  schema: v.GenericSchema<unknown, { id: string }>,
  list: unknown,
  key: DataKey,
): Checked<unknown> {
  if (!Array.isArray(list)) return { problem: shapeProblems.notList(key) };
  const records = new Map<string, object>();
  for (const entry of list) {
    const place = shapeProblems.place(key, records.size + 1);
    const checked = alreadyValid.has(entry) ? { value: entry } : checkValue(schema, entry, place);
    if ('problem' in checked) return checked;
    if (records.has(checked.value.id)) return { problem: shapeProblems.duplicateId(place) };
    alreadyValid.add(checked.value);
    records.set(checked.value.id, checked.value);
  }
  return { value: [...records.values()] };
}

const LISTS = { calculations: CalculationSchema, profiles: ProfileSchema, ingredients: IngredientSchema };
const SINGLES = {
  settings: SettingsSchema,
  simulation: SimulationSchema,
  drafts: v.record(v.string(), DraftSchema),
};

const holdsList = (key: DataKey): key is keyof typeof LISTS => key in LISTS;

/** Validates one key's value, on its way in from storage or a backup and on its way out. */
export function checkData<Key extends DataKey>(key: Key, value: unknown): Checked<StoredData[Key]>;
export function checkData(key: DataKey, value: unknown): Checked<unknown> {
  if (holdsList(key)) return checkList(LISTS[key], value, key);
  // valibot takes an array for an object.
  return checkValue<unknown>(SINGLES[key], Array.isArray(value) ? null : value, shapeProblems.place(key));
}
