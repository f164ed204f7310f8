import { calculatorFor } from '@/logic/calculators';
import { formatIn } from '../../dev/records';

/** Every figure of an outcome that has an id, as it is displayed. */
export function figuresOf(outcome) {
  const cells = [
    outcome.headline,
    ...outcome.figures,
    ...(outcome.summary?.rows.flatMap((row) => row.cells) ?? []),
  ];
  return {
    ...outcome,
    ...Object.fromEntries(cells.filter(({ id }) => id).map(({ id, text }) => [id, text])),
  };
}

export const shown = (type, inputs, format = formatIn()) =>
  figuresOf(calculatorFor(type).describe(inputs, format));

export const rowsOf = (table) =>
  table.rows.map(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
