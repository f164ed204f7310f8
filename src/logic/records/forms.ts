import * as v from 'valibot';
import { COST_GROUPS, FEE_BASES, FEE_KINDS, FEE_MODES, FEE_PERS, GOAL_KINDS, PRICE_ENDINGS } from './inputs';
import { CurrencyCode, Id, UnitId } from './values';

// Forms hold text exactly as it was typed. They have schemas because unsaved ones are stored as drafts.
const typed = v.string();

const FeeFormSchema = v.object({
  label: v.string(),
  kind: v.picklist(FEE_KINDS),
  mode: v.picklist(FEE_MODES),
  value: typed,
  fixed: typed,
  per: v.picklist(FEE_PERS),
  base: v.picklist(FEE_BASES),
  min: typed,
  cap: typed,
  taxRate: typed,
});

const ChargesFormSchema = v.object({
  cost: typed,
  fees: v.array(FeeFormSchema),
  vatRate: typed,
  priceIncludesVat: v.boolean(),
  buyerShipping: typed,
  sourceId: v.optional(Id),
});

const SaleFormSchema = v.object({
  ...ChargesFormSchema.entries,
  price: typed,
  quantity: typed,
  discount: typed,
  discountMode: v.picklist(FEE_MODES),
});

const TargetFormSchema = v.object({
  ...ChargesFormSchema.entries,
  goalKind: v.picklist(GOAL_KINDS),
  goal: typed,
  ending: v.optional(v.picklist(PRICE_ENDINGS)),
});

const VatFormSchema = v.object({ amount: typed, vatRate: typed, amountIs: v.picklist(['net', 'gross']) });

const LineFormSchema = v.object({
  id: Id,
  name: typed,
  qty: typed,
  unitPrice: typed,
  group: v.picklist(COST_GROUPS),
  fromPack: v.boolean(),
  size: typed,
  unit: UnitId,
  usedUnit: UnitId,
  waste: typed,
  sourceId: v.optional(Id),
});

const RecipeFormSchema = v.object({ lines: v.array(LineFormSchema), yield: typed });

/** Set only when the figures came from a saved item; a new form follows the setting. */
const currency = v.optional(CurrencyCode);

export const DraftSchema = v.variant('type', [
  v.object({ type: v.picklist(['margin', 'delivery', 'discount']), form: SaleFormSchema, currency }),
  v.object({ type: v.literal('target'), form: TargetFormSchema, currency }),
  v.object({ type: v.literal('vat'), form: VatFormSchema, currency }),
  v.object({ type: v.literal('cost'), form: RecipeFormSchema, currency }),
]);

export type FeeForm = v.InferOutput<typeof FeeFormSchema>;
export type ChargesForm = v.InferOutput<typeof ChargesFormSchema>;
export type SaleForm = v.InferOutput<typeof SaleFormSchema>;
export type TargetForm = v.InferOutput<typeof TargetFormSchema>;
export type VatForm = v.InferOutput<typeof VatFormSchema>;
export type LineForm = v.InferOutput<typeof LineFormSchema>;
export type RecipeForm = v.InferOutput<typeof RecipeFormSchema>;
export type Draft = v.InferOutput<typeof DraftSchema>;
