import { typeNames } from '@/wording/calculators';
import { APP_NAME } from '@/wording/common';
import { reportText } from '@/wording/report';
import { statusLabels } from '@/wording/results';
import { calculatorFor, type InputsOf } from '../calculators';
import type { Formatter } from '../numbers/format';
import { type Outcome, type Table, type TableRow, withUnit } from '../outcome/outcome';
import type { CalculatorType } from '../records/data';

export interface Report {
  /** The calculator or tool that made it. */
  kind: string;
  name: string;
  format: Formatter;
  outcome: Outcome;
  inputs: TableRow[];
}

export function calculatorReport<Type extends CalculatorType>(
  type: Type,
  inputs: InputsOf<Type>,
  format: Formatter,
  name = reportText.unnamed(typeNames[type]),
): Report {
  const calculator = calculatorFor(type);
  return {
    kind: typeNames[type],
    name,
    format,
    outcome: calculator.describe(inputs, format),
    inputs: calculator.listInputs(inputs, format),
  };
}

const figureRows = ({ figures }: Outcome): TableRow[] =>
  figures.map((figure) => ({ label: figure.label, cells: [figure] }));

/** The tables of the preview and of the page, in order. */
export function reportTables({ outcome, inputs }: Report): Table[] {
  return [
    { title: reportText.inputs, rows: inputs },
    { title: reportText.results, rows: figureRows(outcome) },
    ...(outcome.summary ? [outcome.summary] : []),
    ...outcome.breakdown,
  ].filter(({ rows }) => rows.length > 0);
}

export function shareSummary({ name, outcome }: Report): string {
  const { headline, status, sentence, summary } = outcome;
  const line = ({ label, cells }: TableRow, columns?: string[]) => {
    const named = cells.every(({ text }) => text) ? columns : undefined;
    const values = cells.map(({ text }, at) => (named ? `${named[at]?.toLowerCase()} ${text}` : text));
    return `${label}: ${values.filter(Boolean).join(' · ')}`;
  };
  return [
    name,
    `${headline.label}: ${withUnit(headline)}${status ? ` (${statusLabels[status]})` : ''}`,
    sentence,
    ...figureRows(outcome).map((row) => line(row)),
    ...(summary?.rows.map((row) => line(row, summary.columns)) ?? []),
    reportText.signOff(APP_NAME),
  ]
    .filter(Boolean)
    .join('\n');
}
