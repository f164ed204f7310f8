import { counted } from './common';

export const toolText = {
  simulation: {
    title: 'Monthly simulation',
    question: 'Do my sales cover the rent?',
    gives: 'Revenue and profit for 12 months, and how many sales cover your fixed costs.',
  },
  comparison: {
    title: 'Platform comparison',
    question: 'Where do I keep the most?',
    gives:
      'One product on up to five platforms, ranked by profit, with the price each needs to match the best.',
  },
  structure: {
    title: 'Profit structure',
    question: 'Where does the price go?',
    gives: 'Any saved price, split into cost, fees, tax and profit.',
  },
  summary: {
    title: 'History summary',
    question: 'Which items pay best?',
    gives: 'Your average margin, and the items with the lowest and highest margins.',
  },
};

export const proText = {
  section: 'Pro tools',
  locked: 'locked',
  badge: 'Pro',
  notASale: { cost: 'A Cost item has no selling price', vat: 'A VAT item is not a sale' },
  noPrice: 'It has no recommended price',
  pickTitle: 'Choose a saved item',
  pickSearch: 'Search saved items',
  emptyTitle: 'Save a sale first',
  emptyBody: (currency: string) =>
    `This tool works on saved Margin, Delivery order, Discount and Target price items in ${currency}.`,
  emptyAction: 'Open Margin',
};

export const paywallText = {
  title: 'Marginwell Pro',
  pitch: 'See the whole business, not one sale',
  terms: 'One payment. No subscription and no account.',
  unlockedTitle: 'Pro is unlocked',
  unlockedBody: 'Thank you. All four tools are yours, and they work offline.',
  fetchingPrice: 'Asking the store for the price…',
  noPrice: 'The price shows once the store can be reached.',
  buy: (price?: string | null) => (price ? `Buy for ${price}` : 'Buy'),
  restore: 'Restore purchase',
  answers: {
    owned: 'Pro unlocked',
    notOwned: 'No earlier purchase was found for this store account.',
    pending: 'The purchase is awaiting approval. Pro unlocks once the store confirms it.',
    unavailable: 'Store unavailable, try later.',
    cancelled: null,
  },
};

export const simulationText = {
  headline: 'Profit in month 1',
  monthlyRevenue: 'Revenue',
  yearProfit: 'Year’s profit',
  breakEvenUnits: 'Units to cover',
  revenue: 'Revenue',
  profit: 'Profit',
  legend: { revenue: 'Revenue (dashed)', profit: 'Profit' },
  month: (number: number) => `Month ${number}`,
  year: 'The year',
  byMonth: 'Month by month',
  firstMonth: 'The first month',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  graph: (first: string, last: string) => `Line graph of 12 months. Profit goes from ${first} to ${last}.`,
  covers: (units: string, mixed: boolean) =>
    `${units} ${units === '1' ? 'unit a month covers' : 'units a month cover'} the fixed costs${mixed ? ', at this mix of items' : ''}.`,
  neverCovers: 'No volume covers the fixed costs, because these sales make no profit.',
  items: 'Units a month',
  unitsOf: (name: string) => `Units a month: ${name}`,
  addItem: 'Add item',
  full: 'A simulation can have up to 10 items.',
  alreadyIn: 'Already in the simulation',
  costs: 'Each month',
  fixedCosts: 'Fixed costs',
  fixedHint: 'Rent, wages, bills',
  growth: 'Growth',
  growthHint: 'A month, optional',
  fixMarked: 'Fix the marked field first.',
  start: 'Add an item to see the months ahead.',
  keptCurrency: (kept: string) => `This simulation is in ${kept}, and stays in it.`,
  startOver: (currency: string) => `Start over in ${currency}`,
  startedOver: 'Simulation cleared',
  dropped: 'It was also dropped from the monthly simulation.',
};

export const comparisonText = {
  headline: 'Best net profit',
  ranking: 'Ranking',
  best: 'Best',
  winners: (names: string[]) => `You keep the most with ${names.join(' and ')}.`,
  behind: (gap: string, price: string | null) =>
    `${gap} less. ${price ? `Charge ${price} to match.` : 'No price matches the best.'}`,
  product: 'Product',
  selectSaved: 'Use a saved item',
  otherCosts: 'Other costs and VAT',
  replaced:
    'A profile holds one platform’s fees. It replaces the product’s platform and payment fees, and the other costs stay.',
  platforms: 'Platforms, 2 to 5',
  tooFew: 'Add or tick at least two fee profiles below.',
  tooMany: 'Up to five platforms can be compared. Untick one first.',
};

export const structureText = { stack: 'Where it goes', change: 'Change' };

export const summaryText = {
  headline: 'Average margin',
  averagedOver: (count: number, losing: number) =>
    count
      ? `The simple mean of ${counted(count, 'item')} from Margin, Delivery order and Discount.${losing ? ` ${counted(losing, 'makes', 'make')} a loss.` : ''}`
      : 'Save a Margin, Delivery order or Discount calculation to get an average.',
  byType: 'Count by type',
  all: 'All saved items',
  lowest: 'Lowest margin',
  highest: 'Highest margin',
  otherCurrency: (count: number, currency: string) =>
    `${counted(count, 'item is', 'items are')} not in ${currency}, and so left out of the margins.`,
};
