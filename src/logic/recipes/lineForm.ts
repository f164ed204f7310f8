import { fieldProblems, labels } from '@/wording/fields';
import { recipeText } from '@/wording/recipes';
import type { Formatter } from '../numbers/format';
import type { FieldRule, FormReader } from '../numbers/formReader';
import type { LineForm } from '../records/forms';
import type { CostLine } from '../records/inputs';
import { nameFits } from '../records/values';
import { canPair, portionUnitFor } from './units';

export function lineToForm(line: CostLine, format: Formatter): LineForm {
  return {
    id: line.id,
    name: line.name,
    qty: format.entry(line.qty),
    unitPrice: format.entry(line.unitPrice),
    group: line.group ?? 'materials',
    fromPack: Boolean(line.pack),
    size: format.optionalEntry(line.pack?.size),
    unit: line.pack?.unit ?? 'g',
    usedUnit: line.pack?.usedUnit ?? 'g',
    waste: format.optionalEntry(line.pack?.waste),
    sourceId: line.sourceId,
  };
}

export function nextLineId(lines: LineForm[]): string {
  const taken = new Set(lines.map((line) => line.id));
  let id = lines.length + 1;
  while (taken.has(String(id))) id += 1;
  return String(id);
}

export const blankLine = (id: string, format: Formatter): LineForm => ({
  ...lineToForm({ id, name: '', qty: 1, unitPrice: 0 }, format),
  unitPrice: '',
});

export const isUntouched = (line: LineForm) =>
  !`${line.name}${line.unitPrice}${line.size}${line.waste}`.trim() && (line.qty === '1' || line.qty === '');

const PRICE_FIELDS = ['unitPrice', 'size', 'unit', 'fromPack'] as const;

/** Applies an edit. Typing over a linked price unlinks it, and the two units always stay of one kind. */
export function editLine(line: LineForm, edit: Partial<LineForm>): LineForm {
  const next = { ...line, ...edit };
  if (PRICE_FIELDS.some((field) => next[field] !== line[field])) next.sourceId = undefined;
  if (!canPair(next.unit, next.usedUnit)) next.usedUnit = portionUnitFor(next.unit);
  // The starting quantity of 1 would otherwise pass for one gram.
  if (next.fromPack && !line.fromPack && !line.size && line.qty === '1') next.qty = '';
  if (!next.fromPack && line.fromPack && line.qty === '') next.qty = '1';
  return next;
}

export const lineLabels = (fromPack: boolean) =>
  fromPack
    ? { qty: labels.amountUsed, unitPrice: labels.packPrice }
    : { qty: labels.quantity, unitPrice: labels.unitPrice };

export function readLine(line: LineForm, position: number, reader: FormReader): CostLine {
  const name = line.name.trim();
  const inLine = (label: string) => recipeText.fieldInLine(label, position);
  // A line costs nothing until it has a price, so only then do its other fields become required.
  const needed = line.unitPrice.trim() ? reader.required : reader.optional;
  const field = (
    read: typeof needed,
    at: 'qty' | 'unitPrice' | 'size' | 'waste',
    label: string,
    rule?: FieldRule,
  ) => read(`line.${at}`, inLine(label), line[at], rule);

  if (!nameFits(name)) reader.reject('line.name', inLine(labels.name), fieldProblems.longName);
  const names = lineLabels(line.fromPack);
  const qty = field(needed, 'qty', names.qty);
  const unitPrice = field(reader.optional, 'unitPrice', names.unitPrice);
  const size = line.fromPack ? field(needed, 'size', labels.packSize, 'positive') : 0;
  const waste = line.fromPack ? field(reader.optional, 'waste', labels.waste, 'waste') : 0;
  return {
    id: line.id,
    name,
    qty,
    unitPrice,
    group: line.group === 'materials' ? undefined : line.group,
    pack: size ? { size, unit: line.unit, usedUnit: line.usedUnit, waste: waste || undefined } : undefined,
    sourceId: line.sourceId,
  };
}
