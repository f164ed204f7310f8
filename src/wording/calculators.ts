export const typeNames = {
  margin: 'Margin',
  cost: 'Cost',
  delivery: 'Delivery order',
  target: 'Target price',
  discount: 'Discount',
  vat: 'VAT',
};

export const typeQuestions = {
  margin: 'What do I keep from a sale?',
  cost: 'What does one cost to make?',
  delivery: 'Does this order pay after the app’s cut?',
  target: 'What should I charge?',
  discount: 'Can I afford this offer?',
  vat: 'How much of it is tax?',
};

export const homeText = { tab: 'Home' };

export const frameText = {
  clear: 'Clear',
  cleared: 'Form cleared',
  backToDraft: 'Back to the form that you had not saved',
  leftUnsaved: (name: string) => `Changes to “${name}” were not saved`,
  edited: (name: string) => `Edited · ${name}`,
  resumed: 'These are changes that you had not saved.',
  revert: 'Show the saved item',
  replacedForm: (calculator: string) => `Replaced what was in ${calculator}`,
  saveTitle: 'Save calculation',
  nameHint: 'A name is optional, but it makes the item easy to find.',
  update: 'Update',
  saveAsNew: 'Save as new',
  saved: 'Saved',
  openInMargin: 'Open in Margin',
  useIn: { margin: 'Use in Margin', delivery: 'Use in Delivery', target: 'Use in Target price' },
};

export const formText = {
  moreCosts: 'More costs',
  moreFees: 'More fees',
  feesAndVat: 'Fees and VAT',
  goalAndEnding: 'Other goals and price endings',
  perOrderNote:
    'Price and cost are per item. Amount fees and an amount discount are per order. Enter costs without any VAT that you reclaim.',
  targetNote: 'Amount fees are added to the cost. Enter costs without any VAT that you reclaim.',
  fromRecipe: 'Take the cost from a recipe',
  pickRecipe: 'Choose a recipe',
  searchRecipes: 'Search recipes',
};

export const adviceText = {
  open: 'How low can I go?',
  breakEvenPrice: 'Break-even price',
  breakEven: 'Break-even',
  today: 'Today',
  goal: 'Goal',
  goalMargin: 'Goal margin',
  goalHint: 'Optional, marks the line',
  goalOutOfReach: 'No price reaches this margin.',
  slider: 'Price to try',
  lower: 'Lower the price',
  raise: 'Raise the price',
  apply: 'Apply',
  tryOnly: 'The form changes only when you apply.',
  floor: (price: string, room: string) =>
    `You can go down to ${price} without a loss. That is ${room} below today’s price.`,
  shortBy: (price: string, gap: string) =>
    `You need at least ${price} to avoid a loss. That is ${gap} above today’s price.`,
  neverEven: 'No price covers these fees and this discount.',
};
