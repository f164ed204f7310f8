export interface HelpTopic {
  question: string;
  answer: string;
}

const marginOrMarkup = {
  question: 'Margin or markup?',
  answer:
    'Margin is profit as a share of what you take in. Markup is profit as a share of what you spend. Sell for 100 what costs you 60 in all, and the margin is 40% while the markup is 66.7%.',
};

const includesVat = {
  question: 'What does “Price includes VAT” change?',
  answer:
    'On: the tax comes out of your price, so 120 at 20% leaves you 100, and percentage fees are taken from the 120. Off: the buyer pays the tax on top, and the whole price is your revenue.',
};

const feeDetails = {
  question: 'My fee is “2.9% + 0.30”',
  answer:
    'Tap the fee’s name for its details: a fixed part, a minimum, a cap, what it is charged on, and tax on the fee.',
};

const rounding = {
  question: 'Why is there a Rounding row?',
  answer:
    'Every figure is worked out exactly and rounded only to be shown. When the rounded rows miss their total, that row holds the difference.',
};

const usableItems = {
  question: 'Which items can I use?',
  answer:
    'Saved Margin and Delivery order items, Discount items after their discount, and Target price items at their recommended price, all in one currency.',
};

export const helpTopics = {
  margin: [
    marginOrMarkup,
    includesVat,
    feeDetails,
    {
      question: 'The buyer pays for shipping',
      answer:
        'Put what the buyer pays in “Shipping charged to buyer”, under More costs, and what the label costs you in “Shipping”. Fees and VAT then apply to the buyer’s part too.',
    },
    rounding,
  ],
  delivery: [
    {
      question: 'Which delivery fee?',
      answer:
        'Only the part that your store pays. What the customer pays the delivery app never reaches you, so leave it out.',
    },
    marginOrMarkup,
    includesVat,
    feeDetails,
  ],
  target: [
    {
      question: 'Which goal should I use?',
      answer:
        'Margin and markup count every fee. Profit is an amount for each sale. Food cost is the item’s cost as a share of revenue before VAT, and ignores fees.',
    },
    marginOrMarkup,
    includesVat,
    {
      question: 'What do price endings do?',
      answer:
        'They raise the price to the next one with that ending, never lower it, and show the margin that you then earn.',
    },
  ],
  discount: [
    {
      question: 'Why does profit fall faster than the price?',
      answer:
        'Your costs stay the same, so the whole discount comes out of your profit. The change in margin is in points: 60% to 55% is 5 points.',
    },
    marginOrMarkup,
    includesVat,
  ],
  cost: [
    {
      question: 'What is batch yield?',
      answer:
        'How many units the lines make together. A tray that costs 12 and cuts into 24 slices has a yield of 24 and a unit cost of 0.50.',
    },
    {
      question: 'I buy by the kilo and use grams',
      answer:
        'Choose “From a pack” on the line. Waste is the share that is trimmed, spilled or lost in cooking, so enter the amount that ends up in the product.',
    },
    {
      question: 'What happens when a price changes?',
      answer:
        'Save a line as an ingredient, and save the recipe before you use its cost elsewhere. When you change the ingredient, you see everything that it reaches and choose what to update.',
    },
  ],
  vat: [
    {
      question: 'Net or gross?',
      answer:
        'Net is before tax, and gross includes it. At 20%, a net 100 is a gross 120. The tax inside a gross 120 is 20, not 24.',
    },
    rounding,
  ],
  simulation: [
    {
      question: 'How is a month worked out?',
      answer:
        'Each item’s profit for one unit, times its units, less the fixed costs. Growth raises sales by that percentage every month, while fixed costs stay the same.',
    },
    usableItems,
  ],
  comparison: [
    {
      question: 'What is the price to match?',
      answer:
        'The lowest price at which that platform leaves you as much as the best one does at today’s price.',
    },
    usableItems,
  ],
  structure: [
    {
      question: 'What does the bar add up to?',
      answer:
        'All that the buyer pays, tax included. If the item makes a loss, the costs run past a tick at the price, and the striped part is the shortfall.',
    },
    usableItems,
  ],
  summary: [
    {
      question: 'How is the average taken?',
      answer:
        'Every Margin, Delivery order and Discount item in your currency counts once, however often it sells. For a figure weighted by sales, use the monthly simulation.',
    },
    marginOrMarkup,
  ],
} satisfies Record<string, HelpTopic[]>;
