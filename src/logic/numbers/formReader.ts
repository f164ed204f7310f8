import { fieldProblems, readAs } from '@/wording/fields';
import { nameFits } from '../records/values';
import type { Formatter } from './format';
import { readNumber } from './read';

const RULES = {
  amount: () => null,
  percent: (value) => (value > 100 ? fieldProblems.over100 : null),
  count: (value) => (Number.isInteger(value) && value >= 1 ? null : fieldProblems.notCount),
  whole: (value) => (Number.isInteger(value) ? null : fieldProblems.notWhole),
  positive: (value) => (value > 0 ? null : fieldProblems.zero),
  waste: (value) => (value < 100 ? null : fieldProblems.allWaste),
} satisfies Record<string, (value: number) => string | null>;

export type FieldRule = keyof typeof RULES;

/** What a row says beneath its field. */
export interface FieldMark {
  text: string;
  invalid: boolean;
}

export type FieldMarks = Record<string, FieldMark | undefined>;

type ReadField = (key: string, label: string, text: string, rule?: FieldRule) => number;

export interface FormReader {
  required: ReadField;
  /** Blank is 0. */
  optional: ReadField;
  /** A name that must be given. */
  name(label: string, text: string): string;
  reject(key: string, label: string, problem: string): void;
}

export interface FormReading<Inputs> {
  /** Null while a field is invalid or a required one is blank. */
  inputs: Inputs | null;
  marks: FieldMarks;
  invalid: { label: string; problem: string }[];
  missing: string[];
}

/** Turns a form's text into inputs, or into problems by field. */
export function readForm<Inputs>(
  format: Formatter,
  build: (reader: FormReader) => Inputs,
): FormReading<Inputs> {
  const marks: FieldMarks = {};
  const invalid: FormReading<Inputs>['invalid'] = [];
  const missing: string[] = [];

  function reject(key: string, label: string, problem: string) {
    marks[key] = { text: problem, invalid: true };
    invalid.push({ label, problem });
  }

  const fieldReader =
    (isRequired: boolean): ReadField =>
    (key, label, text, rule = 'amount') => {
      const typed = readNumber(text, format.notation);
      if (typed.kind === 'blank' && isRequired) missing.push(label);
      if (typed.kind === 'refused') reject(key, label, fieldProblems[typed.cause]);
      if (typed.kind !== 'number') return 0;

      const problem = RULES[rule](typed.value);
      const note = typed.ambiguous ? readAs(format.entry(typed.value)) : null;
      if (problem) reject(key, label, note ? `${note}. ${problem}` : problem);
      else if (note) marks[key] = { text: note, invalid: false };
      return problem ? 0 : typed.value;
    };

  function name(label: string, text: string) {
    const trimmed = text.trim();
    if (!trimmed) missing.push(label);
    if (!nameFits(trimmed)) reject('name', label, fieldProblems.longName);
    return trimmed;
  }

  const inputs = build({ required: fieldReader(true), optional: fieldReader(false), name, reject });
  return { inputs: invalid.length + missing.length === 0 ? inputs : null, marks, invalid, missing };
}
