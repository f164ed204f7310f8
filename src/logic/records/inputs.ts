import * as v from 'valibot';
import { canPair } from '../recipes/units';
import { allDistinct, Amount, Count, Id, Name, Percent, Positive, UnitId } from './values';

export const FEE_KINDS = [
  'platform',
  'delivery',
  'payment',
  'shipping',
  'packaging',
  'advertising',
  'other',
] as const;
export const FEE_MODES = ['percent', 'amount'] as const;
export const FEE_BASES = ['sale', 'withTax', 'beforeTax'] as const;
export const FEE_PERS = ['order', 'item'] as const;
export const GOAL_KINDS = ['margin', 'markup', 'profit', 'foodCost'] as const;
export const PRICE_ENDINGS = ['.99', '.95', '0.5', '1', '10', '100', '1000'] as const;
export const COST_GROUPS = ['materials', 'supplies', 'labour', 'other'] as const;
export const MOST_LINES = 200;

export type FeeKind = (typeof FEE_KINDS)[number];
export type FeeMode = (typeof FEE_MODES)[number];
export type FeeBase = (typeof FEE_BASES)[number];
export type GoalKind = (typeof GOAL_KINDS)[number];
export type PriceEnding = (typeof PRICE_ENDINGS)[number];
export type CostGroup = (typeof COST_GROUPS)[number];

const feeTerms = {
  fixed: v.optional(Amount),
  per: v.optional(v.picklist(FEE_PERS)),
  base: v.optional(v.picklist(FEE_BASES)),
  min: v.optional(Amount),
  cap: v.optional(Positive),
  taxRate: v.optional(Percent),
};

export const capAllowsMin = ({ min, cap }: { min?: number; cap?: number }) => !min || !cap || min <= cap;

export const FeeTermsSchema = v.pipe(
  v.object(feeTerms),
  v.check((terms) => capAllowsMin(terms)),
);

const FeeSchema = v.pipe(
  v.object({
    label: Name,
    kind: v.picklist(FEE_KINDS),
    mode: v.picklist(FEE_MODES),
    value: Amount,
    ...feeTerms,
  }),
  v.check((fee) => capAllowsMin(fee) && (fee.mode === 'amount' || fee.value <= 100)),
);

/** What every calculator of a sale shares: the item's cost and all that comes off its price. */
const ChargesSchema = v.object({
  cost: Amount,
  fees: v.pipe(v.array(FeeSchema), v.maxLength(30)),
  vatRate: Percent,
  priceIncludesVat: v.boolean(),
  buyerShipping: v.optional(Amount),
  /** The saved recipe that the cost was taken from. */
  sourceId: v.optional(Id),
});

export const SaleInputsSchema = v.object({
  price: Amount,
  ...ChargesSchema.entries,
  discount: v.pipe(
    v.object({ mode: v.picklist(['rate', 'amount']), value: Amount }),
    v.check(({ mode, value }) => mode === 'amount' || value <= 100),
  ),
  quantity: Count,
});

export const goalIsShare = (kind: GoalKind) => kind === 'margin' || kind === 'foodCost';

export const TargetInputsSchema = v.object({
  ...ChargesSchema.entries,
  goal: v.pipe(
    v.object({ kind: v.picklist(GOAL_KINDS), value: Amount }),
    v.check(({ kind, value }) => !goalIsShare(kind) || value <= 100),
  ),
  ending: v.optional(v.picklist(PRICE_ENDINGS)),
});

export const VatInputsSchema = v.object({
  amount: Amount,
  vatRate: Percent,
  amountIs: v.picklist(['net', 'gross']),
});

const CostLineSchema = v.object({
  id: Id,
  name: Name,
  qty: Amount,
  unitPrice: Amount,
  group: v.optional(v.picklist(COST_GROUPS)),
  /** With a pack, `unitPrice` is the pack's price and `qty` is the amount used. */
  pack: v.optional(
    v.pipe(
      v.object({
        size: Positive,
        unit: UnitId,
        usedUnit: UnitId,
        waste: v.optional(v.pipe(Amount, v.ltValue(100))),
      }),
      v.check(({ unit, usedUnit }) => canPair(unit, usedUnit)),
    ),
  ),
  /** The ingredient or saved recipe that the price was taken from. */
  sourceId: v.optional(Id),
});

export const RecipeInputsSchema = v.object({
  lines: v.pipe(
    v.array(CostLineSchema),
    v.maxLength(MOST_LINES),
    v.check((lines) => allDistinct(lines.map((line) => line.id))),
  ),
  yield: Count,
});

export type FeeTerms = v.InferOutput<typeof FeeTermsSchema>;
export type Fee = v.InferOutput<typeof FeeSchema>;
export type Charges = v.InferOutput<typeof ChargesSchema>;
export type SaleInputs = v.InferOutput<typeof SaleInputsSchema>;
export type TargetInputs = v.InferOutput<typeof TargetInputsSchema>;
export type VatInputs = v.InferOutput<typeof VatInputsSchema>;
export type CostLine = v.InferOutput<typeof CostLineSchema>;
export type RecipeInputs = v.InferOutput<typeof RecipeInputsSchema>;
