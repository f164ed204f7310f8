export const resultLabels = {
  netProfit: 'Net profit',
  netRevenue: 'Net revenue',
  totalCost: 'Total cost',
  margin: 'Margin',
  markup: 'Markup',
  vat: 'VAT',
  vatOnTop: 'VAT on top',
  buyerPays: 'Buyer pays',
  price: 'Price',
  sales: 'Sales',
  fees: 'Fees',
  share: 'Share',
  shortfall: 'Shortfall',
  rounding: 'Rounding',
  chart: 'Chart',
  ofBuyerPays: 'Of what the buyer pays:',
  breakdown: 'Breakdown',
  working: 'Show the working',
};

export const statusLabels = { profit: 'Profit', even: 'Break-even', loss: 'Loss' };

export const resultNotes = {
  beforeRounding: (amount: string) => `${amount} before rounding`,
  evenWithin: (amount: string) => `Anything within ${amount} of zero counts as breaking even.`,
};

export const discountText = {
  headline: 'Profit after discount',
  beforeFees: 'Before fees and VAT',
  comparison: 'What changes',
  before: 'Before',
  after: 'After',
  marginChange: 'Change in margin',
  receipt: 'After the discount',
  deepest: (rate: string, amount: string) => `Deepest discount without a loss: ${rate} (${amount}).`,
  noRoom: 'The full price does not cover your costs, so there is no room for a discount.',
  extraSales: (percent: string) => `You need ${percent}% more sales to earn the same profit.`,
  noVolume: 'No volume of sales can earn the same profit at this price.',
};

export const vatText = {
  net: 'Net amount',
  tax: 'Tax',
  gross: 'Gross amount',
  headline: { net: 'Before VAT', gross: 'With VAT', unknown: 'Result' },
};

export const targetText = {
  headline: 'Recommended price',
  headlineNet: 'Recommended, before VAT',
  headlineGross: 'Recommended, with VAT',
  net: 'Before VAT',
  gross: 'With VAT',
  breakEven: 'Break-even',
  breakEvenNet: 'Net break-even',
  furtherPrices: 'Other prices',
  lowest: 'Lowest price without a loss',
  lowestWithVat: 'Lowest price without a loss, with VAT',
  feesOnGross: 'With VAT, if fees are charged on the VAT too',
  receipt: 'At the recommended price',
  earns: (profit: string, margin: string, also: string) =>
    `You keep ${profit} a sale, a margin of ${margin}${also}.`,
  alsoMarkup: (markup: string) => ` and a markup of ${markup}`,
  alsoFoodCost: (share: string) => `, with a food cost of ${share}`,
  loses: (amount: string) => `This price meets the goal, but after fees you lose ${amount} a sale.`,
  fallsShort: (rounded: string, price: string) =>
    `${rounded} falls just short. ${price} is the lowest price that meets the goal.`,
  raisedFrom: (price: string) => `Rounded up from ${price}, the lowest price that meets the goal.`,
  metAt: (goal: string, value: string, price: string) =>
    `Your ${goal.toLowerCase()} of ${value} is met at a price of ${price}.`,
  covers: (revenue: string, cost: string, fees: string, profit: string) =>
    `That brings in ${revenue} before VAT. The item takes ${cost} and fees take ${fees}, which leaves ${profit}.`,
  roundedUp: (price: string) => `Rounding up, never down, gives ${price}.`,
  refusals: {
    over100: 'Target margin plus fees must be below 100%',
    unreachable:
      'No price reaches this target: fees and VAT take too much of every sale. Lower the target or the fees.',
    anyPrice: 'Any price meets this goal, because there is no cost left to cover. Check the unit cost.',
    tooLong: 'The price for this goal would be longer than 12 digits. Lower the goal or the costs.',
  },
};
