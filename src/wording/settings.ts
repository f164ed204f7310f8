export const settingsText = {
  title: 'Settings',
  figures: 'Figures',
  currency: 'Currency',
  searchCurrencies: 'Search by name or code',
  currencyNote: 'Saved items keep the currency that they were saved in. Nothing is converted.',
  decimals: 'Decimal places',
  newForms: 'New calculations',
  defaultVat: 'Default VAT rate',
  pricesIncludeVat: 'Prices include VAT',
  pro: 'Pro',
  unlocked: 'Unlocked',
  about: 'About',
  privacy: 'Privacy',
  version: 'Version',
};

export const privacyTopics = [
  {
    question: 'Your figures stay on this device',
    answer:
      'Marginwell has no account, no server, no ads and no analytics. Your data is left out of the phone’s automatic cloud backup.',
  },
  {
    question: 'When data leaves it',
    answer:
      'Only when you start a backup, export, share, PDF save or print, and only to the place that you choose. Deleting the app deletes its data.',
  },
  {
    question: 'Purchases',
    answer:
      'The App Store or Google Play handles Pro. The app asks the store whether you own it and sends none of your figures. On Android, Google’s billing software may send its own diagnostics to Google.',
  },
];

export const profileText = {
  title: 'Platform fee profiles',
  note: 'One tap fills in a profile’s fees in Margin, Delivery order, Target price and Discount.',
  add: 'Add fee profile',
  edit: 'Edit fee profile',
  delete: 'Delete profile',
  namePlaceholder: 'Where you sell',
  fixedFee: 'Fixed fee',
  examples: 'Start from an example',
  examplesNote: 'The examples are typical figures. Check your platform’s current rates.',
  exampleNames: { card: 'Card payment', marketplace: 'Marketplace', delivery: 'Delivery app' },
  otherCurrency: (name: string, theirs: string | undefined, ours: string) =>
    `“${name}” has amounts in ${theirs}, and this form is in ${ours}.`,
};
