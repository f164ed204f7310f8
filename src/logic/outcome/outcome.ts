import type { CalculatorType } from '../records/data';
import type { CostGroup, FeeKind } from '../records/inputs';
import type { ProfitStatus } from '../sale/sale';

export const LINE_SWATCHES = ['line1', 'line2', 'line3', 'line4', 'line5'] as const;

/** A kind of money. Each keeps one colour on every screen and in the PDF. */
export type Swatch =
  | FeeKind
  | CostGroup
  | `${CalculatorType}Type`
  | (typeof LINE_SWATCHES)[number]
  | 'cost'
  | 'fees'
  | 'tax'
  | 'profit'
  | 'net'
  | 'shortfall';

export type Tone = ProfitStatus | 'price';

export interface TableCell {
  text: string;
  id?: string;
  tone?: Tone;
}

export interface Figure extends TableCell {
  id: string;
  label: string;
  unit?: string;
}

export interface TableRow {
  label: string;
  detail?: string;
  cells: TableCell[];
  swatch?: Swatch;
  role?: 'total' | 'rounding';
}

export interface Table {
  title: string;
  /** Headings for the cells, where there is more than one. */
  columns?: string[];
  rows: TableRow[];
}

export interface BarPart {
  label: string;
  swatch: Swatch;
  /** For drawing only. */
  size: number;
  share: string;
}

export interface StackedBar {
  title?: string;
  parts: BarPart[];
  /** What the shares are shares of, where a reader might take them for margins. */
  basis?: string;
  /** How far the parts run past what the buyer pays. */
  shortfall?: BarPart;
}

export interface MonthGraph {
  /** `size` is for drawing only. */
  months: Record<'revenue' | 'profit', { size: number; text: string }>[];
  description: string;
}

/** A result in plain words and formatted figures. The card, the share text and the PDF all draw this. */
export interface Outcome {
  headline: Figure;
  /** Null while there is no result; absent where a status makes no sense. */
  status?: ProfitStatus | null;
  /** One plain sentence under the headline. */
  sentence?: string;
  /** Why valid inputs have no answer. */
  refusal?: string;
  figures: Figure[];
  bars: StackedBar[];
  graph?: MonthGraph;
  /** Always in view. */
  summary?: Table;
  notes: string[];
  /** Shown on request, with the working. */
  breakdown: Table[];
  working?: string[];
}

export const NO_DETAILS = { figures: [], bars: [], notes: [], breakdown: [] };

export const plainRow = (label: string, text: string, id?: string): TableRow => ({
  label,
  cells: [{ text, id }],
});

export const legendOf = ({ parts, shortfall }: StackedBar) => (shortfall ? [...parts, shortfall] : parts);

export const withUnit = ({ text, unit }: Figure) => (unit ? `${text} ${unit}` : text);
