import * as v from 'valibot';
import { fitsField } from '../numbers/exact';
import { UNIT_IDS } from '../recipes/units';

export const LONGEST_NAME = 60;

// A code point takes at most two UTF-16 units, so a huge paste is refused without being split.
export const nameFits = (name: string) =>
  name.length <= LONGEST_NAME || (name.length <= 2 * LONGEST_NAME && [...name].length <= LONGEST_NAME);

export const Id = v.pipe(v.string(), v.nonEmpty());
export const Name = v.pipe(v.string(), v.check(nameFits));
export const Amount = v.pipe(v.number(), v.check(fitsField));
export const Percent = v.pipe(v.number(), v.check(fitsField), v.maxValue(100));
export const Positive = v.pipe(Amount, v.gtValue(0));
export const Whole = v.pipe(Amount, v.integer());
export const Count = v.pipe(Whole, v.minValue(1));
export const UnitId = v.picklist(UNIT_IDS);
export const CurrencyCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
export const Timestamp = v.pipe(
  v.string(),
  v.check((text) => /^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(Date.parse(text))),
);

export const allDistinct = (ids: string[]) => new Set(ids).size === ids.length;
