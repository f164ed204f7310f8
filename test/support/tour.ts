import { createLongRecipe } from '../../dev/largeHistory';
import { order, saved } from '../../dev/records';
import { cafeSample, shopSample } from '../../dev/samples';
import { writeBackup } from '../../src/logic/records/backup';
import { withPro } from './seller';

const cafe = withPro(cafeSample());
const LONGEST = '999999999999';
const huge = saved(
  'margin',
  'Wholesale pallet of extraordinarily long-named gift hampers!',
  order(Number(LONGEST), 1, { quantity: Number(LONGEST) }),
  { id: 'huge', currency: 'EUR' },
);
const extreme = {
  ...cafe,
  calculations: [
    huge,
    saved('margin', 'Machboos', order(3.125, 1.2), { currency: 'KWD' }),
    saved('delivery', '후라이드 치킨', order(20000, 9000), { currency: 'KRW' }),
  ],
  simulation: { ...cafe.simulation, items: [{ calculationId: 'huge', unitsPerMonth: Number(LONGEST) }] },
};

const taps =
  (...names) =>
  (seller) =>
    seller.tap(...names);

/** Every screen and sheet: its name, its route, the data on the device, and how to get there. */
export const TOUR = [
  ['home', '/', {}],
  ['recovery notice', '/', { calculations: '{' }],
  ['start fresh', '/', { calculations: '{' }, taps('Start fresh')],
  ['margin, empty', '/margin', {}],
  [
    'margin, in error',
    '/margin',
    {},
    (seller) => seller.fill({ 'Selling price': '1.2.3', Cost: '1,250' }).then(() => seller.tap('Save')),
  ],
  ['margin, breakdown', '/margin?id=stoneware-mug', shopSample(), taps('Breakdown')],
  [
    'margin, fee details',
    '/margin?id=linen-apron',
    shopSample(),
    (seller) => seller.tap('Payment fee details').then(() => seller.fill({ 'Payment fee: Cap': '9' })),
  ],
  ['margin, longest', '/margin?id=huge', extreme],
  ['delivery', '/delivery?id=two-vanilla-lattes', cafe],
  ['price advice', '/delivery?id=two-vanilla-lattes', cafe, taps(/How low/)],
  ['keypad', '/margin?id=latte', cafe, taps('Calculator for Cost', 'Divide', '0')],
  ['help', '/margin', {}, taps('Help')],
  ['save', '/margin?id=latte', cafe, taps('Save')],
  ['recipe picker', '/margin', cafe, taps('Take the cost from a recipe')],
  ['target', '/target?id=banana-bread', cafe, taps('Show the working')],
  ['target, endings', '/target?id=banana-bread', cafe, taps('Next 10')],
  ['target, refused', '/target?id=banana-bread', cafe, (seller) => seller.fill({ Fee: '40' })],
  ['discount', '/discount?id=half-price', cafe],
  ['vat', '/vat?id=grinder-repair', cafe],
  ['cost', '/cost?id=vanilla-latte-recipe', cafe],
  ['cost, line', '/cost?id=vanilla-syrup', cafe, taps('Labour')],
  [
    'cost, collapsed lines',
    '/cost?id=long-recipe',
    { calculations: [createLongRecipe(12)] },
    taps(/^Spice 3 /),
  ],
  ['unit picker', '/cost?id=latte-recipe', cafe, taps(/^Pack size unit/)],
  ['source picker', '/cost', cafe, taps('Ingredient or recipe')],
  ['ingredients, empty', '/ingredients', {}],
  ['ingredients', '/ingredients', cafe],
  ['ingredient', '/ingredients', cafe, taps(/^Whole milk/)],
  [
    'price change',
    '/ingredients',
    cafe,
    async (seller) => {
      await seller.tap(/^Whole milk/);
      await seller.fill({ 'Pack price': '9' });
      await seller.tap('Save');
    },
  ],
  ['history, empty', '/history', {}],
  ['history', '/history', cafe, taps('More actions for Latte', 'Delete')],
  ['history, longest', '/history', extreme],
  ['item menu', '/history', cafe, taps('More actions for Latte')],
  ['rename', '/history', cafe, taps('More actions for Latte', 'Rename')],
  ['sort', '/history', cafe, taps('Sort')],
  ['report', '/report?id=half-price', cafe],
  ['report, empty', '/report', {}],
  ['settings', '/settings', cafe],
  ['currency', '/settings', cafe, taps(/^Currency/)],
  ['profile', '/settings', cafe, taps('Add fee profile', 'Marketplace', 'Close')],
  ['privacy', '/settings', cafe, taps(/^Privacy/)],
  [
    'restore',
    '/settings',
    cafe,
    (seller) =>
      seller
        .pickFile('Restore from a backup', writeBackup(shopSample(), [], '2027-01-07T12:00:00Z'))
        .then(() => seller.sees('In the file')),
  ],
  [
    'restore, refused',
    '/settings',
    cafe,
    (seller) => seller.pickFile('Restore from a backup', 'milk').then(() => seller.sees('not a valid')),
  ],
  ['paywall', '/paywall', {}, taps('Restore purchase')],
  ['paywall, owned', '/paywall', cafe],
  ['simulation, empty', '/pro/simulation', withPro({ settings: cafe.settings })],
  ['simulation', '/pro/simulation', cafe, taps('Previous month')],
  ['simulation, longest', '/pro/simulation', extreme, taps('Breakdown', 'Previous month')],
  ['sale picker', '/pro/simulation', cafe, taps('Add item')],
  ['comparison', '/pro/comparison', cafe, (seller) => seller.fill({ 'Selling price': '12', Cost: '4' })],
  ['structure', '/pro/structure', cafe],
  ['structure, longest', '/pro/structure', extreme],
  ['summary', '/pro/summary', cafe],
  ['not found', '/nowhere', {}],
];
