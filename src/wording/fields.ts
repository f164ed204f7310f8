export const labels = {
  price: 'Selling price',
  menuPrice: 'Menu price',
  cost: 'Cost',
  unitCost: 'Unit cost',
  quantity: 'Quantity',
  discount: 'Discount',
  vatRate: 'VAT rate',
  priceIncludesVat: 'Price includes VAT',
  buyerShipping: 'Shipping charged to buyer',
  amount: 'Amount',
  netOrGross: 'Net or gross',
  goal: 'Set the goal as',
  ending: 'Price ending',
  name: 'Name',
  unitPrice: 'Unit price',
  fromPack: 'From a pack',
  packPrice: 'Pack price',
  packSize: 'Pack size',
  amountUsed: 'Amount used',
  waste: 'Waste',
  batchYield: 'Batch yield',
};

export const feeNames = {
  platform: 'Platform',
  delivery: 'Delivery',
  payment: 'Payment',
  shipping: 'Shipping',
  packaging: 'Packaging',
  advertising: 'Advertising',
  other: 'Other',
};

export const feeLabels = {
  ...feeNames,
  platform: 'Platform fee',
  delivery: 'Delivery fee',
  payment: 'Payment fee',
};

export const targetFeeLabels = { ...feeLabels, platform: 'Fee' };

export const feeText = {
  fixed: 'Fixed part',
  min: 'Minimum',
  cap: 'Cap',
  taxRate: 'Tax on the fee',
  taxHint: 'Only tax that you cannot reclaim.',
  noCap: 'None',
  per: { percent: 'The fixed part is charged', amount: 'The amount is charged' },
  perChoices: { order: 'Per order', item: 'Per item' },
  base: 'The percentage is taken from',
  baseChoices: { sale: 'The sale', withTax: 'Total with tax', beforeTax: 'Sale before tax' },
  chargedOn: { sale: '', withTax: 'on the total with tax', beforeTax: 'on the sale before tax' },
  perItem: ' per item',
  none: 'No fees',
  atLeast: (amount: string) => `minimum ${amount}`,
  atMost: (amount: string) => `capped at ${amount}`,
  plusTax: (rate: string) => `plus ${rate} tax`,
  termOf: (fee: string, term: string) => `${fee}: ${term}`,
  details: (fee: string) => `${fee} details`,
  switchMode: (label: string, mode: 'percent' | 'amount') =>
    mode === 'percent'
      ? `${label} is a percent. Switch to amount`
      : `${label} is an amount. Switch to percent`,
};

export const goalLabels = {
  margin: 'Target margin',
  markup: 'Target markup',
  profit: 'Target profit',
  foodCost: 'Target food cost',
};

export const goalChoices = { margin: 'Margin', markup: 'Markup', profit: 'Profit', foodCost: 'Food cost' };

export const vatChoices = { net: 'Amount is net', gross: 'Amount is gross' };

export function endingLabel(ending: string, decimalMark: string): string {
  if (ending === 'none') return 'Exact';
  return (ending.startsWith('.') ? ending : `Next ${ending === '0.5' ? '0.50' : ending}`).replace(
    '.',
    decimalMark,
  );
}

export const fieldProblems = {
  negative: 'Cannot be negative',
  notNumber: 'Enter a number, using digits only',
  separators: 'Check the decimal and thousands separators',
  tooLong: 'Use up to 12 digits',
  over100: 'A percentage must be between 0 and 100',
  notCount: 'Enter a whole number, 1 or more',
  notWhole: 'Enter a whole number',
  zero: 'Must be more than 0',
  allWaste: 'Waste must be below 100%',
  capBelowMin: 'The cap cannot be below the minimum',
  longName: 'A name can have up to 60 characters',
};

export const readAs = (number: string) => `Read as ${number}`;

interface Unfinished {
  invalid: { label: string; problem: string }[];
  missing: string[];
}

/** The next step towards a result, for the result card. */
export function nextStep({ invalid: [invalid], missing: [missing] }: Unfinished): string | undefined {
  if (invalid) return `Check “${invalid.label}” below.`;
  return missing && `Fill in “${missing}” to see the result.`;
}

/** Why an action cannot go ahead. */
export function whatToFix({ invalid, missing }: Unfinished): string {
  return [
    ...invalid.map(({ label, problem }) => `Fix “${label}” first. ${problem}.`),
    ...missing.map((label) => `Fill in “${label}” first.`),
  ]
    .slice(0, 3)
    .join('\n');
}

export const keypadText = {
  open: (label: string) => `Calculator for ${label}`,
  insert: 'Insert',
  start: 'Type a sum, such as 18 ÷ 12',
  rounded: 'Rounded to the 12 digits that a field holds.',
  keys: {
    '+': 'Plus',
    '-': 'Minus',
    '*': 'Multiply',
    '/': 'Divide',
    '=': 'Equals',
    '.': 'Decimal mark',
    back: 'Backspace',
    clear: 'All clear',
  } as Record<string, string | undefined>,
  problems: {
    divideByZero: 'Cannot divide by zero.',
    negative: 'The result is negative, and an amount cannot be.',
    tooLong: 'This sum is too long. Use up to 60 characters.',
    tooLarge: 'The result has more than 12 digits.',
  },
};
