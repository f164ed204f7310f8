import { type Exact, exactFromDigits } from '../numbers/exact';

/** Each unit's size in grams, millilitres, millimetres, pieces or seconds, exact by legal definition. */
const UNITS = {
  g: ['mass', '1'],
  kg: ['mass', '1000'],
  oz: ['mass', '28.349523125'],
  lb: ['mass', '453.59237'],
  ml: ['volume', '1'],
  l: ['volume', '1000'],
  tsp: ['volume', '4.92892159375'],
  tbsp: ['volume', '14.78676478125'],
  cup: ['volume', '236.5882365'],
  flOzUs: ['volume', '29.5735295625'],
  flOzUk: ['volume', '28.4130625'],
  pintUs: ['volume', '473.176473'],
  pintUk: ['volume', '568.26125'],
  gallonUs: ['volume', '3785.411784'],
  gallonUk: ['volume', '4546.09'],
  mm: ['length', '1'],
  cm: ['length', '10'],
  m: ['length', '1000'],
  in: ['length', '25.4'],
  ft: ['length', '304.8'],
  yd: ['length', '914.4'],
  each: ['count', '1'],
  dozen: ['count', '12'],
  s: ['time', '1'],
  min: ['time', '60'],
  h: ['time', '3600'],
} as const;

export type Unit = keyof typeof UNITS;
export type Measure = (typeof UNITS)[Unit][0];

export const UNIT_IDS = Object.keys(UNITS) as Unit[];
export const MEASURES: Measure[] = ['mass', 'volume', 'count', 'length', 'time'];

/** What a recipe most often measures out of a pack of each kind. */
const USUAL_PORTION: Partial<Record<Unit, Unit>> = {
  kg: 'g',
  l: 'ml',
  gallonUs: 'flOzUs',
  gallonUk: 'flOzUk',
  dozen: 'each',
  h: 'min',
};

export const measureOf = (unit: Unit): Measure => UNITS[unit][0];

export const canPair = (a: Unit, b: Unit) => measureOf(a) === measureOf(b);

export const portionUnitFor = (packUnit: Unit): Unit => USUAL_PORTION[packUnit] ?? packUnit;

export const convert = (amount: Exact, from: Unit, to: Unit): Exact =>
  from === to ? amount : amount.mul(exactFromDigits(UNITS[from][1])).div(exactFromDigits(UNITS[to][1]));
