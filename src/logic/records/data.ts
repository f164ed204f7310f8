import * as v from 'valibot';
import { findCurrency, usualDecimals } from '../numbers/currencies';
import type { Draft } from './forms';
import {
  FeeTermsSchema,
  RecipeInputsSchema,
  SaleInputsSchema,
  TargetInputsSchema,
  VatInputsSchema,
  COST_GROUPS,
} from './inputs';
import {
  allDistinct,
  Amount,
  CurrencyCode,
  Id,
  Name,
  Percent,
  Positive,
  Timestamp,
  UnitId,
  Whole,
} from './values';

export const CALCULATOR_TYPES = ['margin', 'cost', 'delivery', 'target', 'discount', 'vat'] as const;
export const MOST_SIMULATED_ITEMS = 10;
export const SIMULATED_MONTHS = 12;

const calculation = <Type extends v.GenericSchema, Inputs extends v.GenericSchema>(
  type: Type,
  inputs: Inputs,
) =>
  v.object({
    id: Id,
    type,
    name: Name,
    inputs,
    results: v.record(v.string(), v.unknown()),
    favorite: v.boolean(),
    createdAt: Timestamp,
    updatedAt: Timestamp,
    currency: v.optional(CurrencyCode),
  });

export const CalculationSchema = v.variant('type', [
  calculation(v.picklist(['margin', 'delivery', 'discount']), SaleInputsSchema),
  calculation(v.literal('cost'), RecipeInputsSchema),
  calculation(v.literal('target'), TargetInputsSchema),
  calculation(v.literal('vat'), VatInputsSchema),
]);

export const ProfileSchema = v.object({
  id: Id,
  name: Name,
  percentFee: Percent,
  /** The platform fee's fixed part. */
  fixedFee: Amount,
  paymentPercent: Percent,
  platformTerms: v.optional(FeeTermsSchema),
  paymentTerms: v.optional(FeeTermsSchema),
  /** Absent when the profile holds only percentages. */
  currency: v.optional(CurrencyCode),
});

export const IngredientSchema = v.object({
  id: Id,
  name: Name,
  price: Amount,
  size: Positive,
  unit: UnitId,
  group: v.picklist(COST_GROUPS),
  /** What a new line starts with; each line then keeps its own. */
  waste: v.optional(v.pipe(Amount, v.ltValue(100))),
  currency: CurrencyCode,
});

export const SimulationSchema = v.object({
  items: v.pipe(
    v.array(v.object({ calculationId: Id, unitsPerMonth: Whole })),
    v.maxLength(MOST_SIMULATED_ITEMS),
    v.check((items) => allDistinct(items.map((item) => item.calculationId))),
  ),
  fixedCosts: Amount,
  growthPct: Percent,
  months: v.literal(SIMULATED_MONTHS),
  currency: v.optional(CurrencyCode),
});

export const SettingsSchema = v.object({
  currency: CurrencyCode,
  decimals: v.pipe(Whole, v.maxValue(3)),
  defaultVat: Percent,
  pricesIncludeVat: v.optional(v.boolean(), false),
  disclaimerSeen: v.boolean(),
  proUnlocked: v.optional(v.boolean(), false),
  lastBackupAt: v.nullable(Timestamp),
});

export type CalculatorType = (typeof CALCULATOR_TYPES)[number];
export type Calculation = v.InferOutput<typeof CalculationSchema>;
export type SavedRecipe = Extract<Calculation, { type: 'cost' }>;
export type PlatformProfile = v.InferOutput<typeof ProfileSchema>;
export type Ingredient = v.InferOutput<typeof IngredientSchema>;
export type Simulation = v.InferOutput<typeof SimulationSchema>;
export type UserSettings = v.InferOutput<typeof SettingsSchema>;

/** Everything on the device, by storage key. */
export interface StoredData {
  calculations: Calculation[];
  settings: UserSettings;
  simulation: Simulation;
  profiles: PlatformProfile[];
  ingredients: Ingredient[];
  /** By calculator type for a new form, and by item id for changes to a saved one. */
  drafts: Record<string, Draft>;
}

/** The drafts that belong to no saved item. */
export const isNewFormSlot = (slot: string) =>
  slot === 'comparison' || CALCULATOR_TYPES.some((type) => type === slot);

export type DataKey = keyof StoredData;
export type DataChange = Partial<StoredData>;

export const DATA_KEYS: DataKey[] = [
  'calculations',
  'settings',
  'simulation',
  'profiles',
  'ingredients',
  'drafts',
];

export const EMPTY_SIMULATION: Simulation = {
  items: [],
  fixedCosts: 0,
  growthPct: 0,
  months: SIMULATED_MONTHS,
};

export function freshData(deviceCurrency: string | null): StoredData {
  const currency = findCurrency(deviceCurrency ?? '')?.code ?? 'USD';
  return {
    calculations: [],
    settings: {
      currency,
      decimals: usualDecimals(currency),
      defaultVat: 0,
      pricesIncludeVat: false,
      disclaimerSeen: false,
      proUnlocked: false,
      lastBackupAt: null,
    },
    simulation: EMPTY_SIMULATION,
    profiles: [],
    ingredients: [],
    drafts: {},
  };
}
