import { counted } from './common';

export const unitLabels = {
  g: 'g',
  kg: 'kg',
  oz: 'oz',
  lb: 'lb',
  ml: 'ml',
  l: 'L',
  tsp: 'tsp',
  tbsp: 'tbsp',
  cup: 'cup',
  flOzUs: 'fl oz (US)',
  flOzUk: 'fl oz (UK)',
  pintUs: 'pint (US)',
  pintUk: 'pint (UK)',
  gallonUs: 'gallon (US)',
  gallonUk: 'gallon (UK)',
  mm: 'mm',
  cm: 'cm',
  m: 'm',
  in: 'in',
  ft: 'ft',
  yd: 'yd',
  each: 'pc',
  dozen: 'dozen',
  s: 'sec',
  min: 'min',
  h: 'hr',
};

export const measureLabels = {
  mass: 'Weight',
  volume: 'Volume',
  count: 'Count',
  length: 'Length',
  time: 'Time',
};

export const groupLabels = { materials: 'Materials', supplies: 'Supplies', labour: 'Labour', other: 'Other' };

export const recipeText = {
  lines: 'Lines',
  line: (position: number) => `Line ${position}`,
  fieldInLine: (label: string, position: number) => `${label}, line ${position}`,
  otherLines: (count: number) => `${count} other lines`,
  byLine: 'By line',
  byGroup: 'By kind',
  unitsMade: 'Units made',
  finer: 'More exactly',
  packPrice: (price: string, size: string, unit: keyof typeof unitLabels) =>
    `${price} for ${size} ${unitLabels[unit]}`,
  packLine: (used: string, bought: string, waste: string | null) =>
    `${used} at ${bought}${waste ? `, ${waste} waste` : ''}`,
  perUnit: (unit: keyof typeof unitLabels, wasted: boolean) =>
    `Per ${unitLabels[unit]}${wasted ? ', after waste' : ''}`,
  namePlaceholder: 'Milk, box, labour…',
  addLine: 'Add line',
  addSaved: 'Ingredient or recipe',
  removeLine: (name: string) => `Remove ${name}`,
  removed: (name: string) => `Removed “${name}”`,
  tooManyLines:
    'A recipe can have up to 200 lines. Save part of it as a recipe of its own and add that as one line.',
  saveToLink: 'Save the recipe first if you want those prices to follow it when its cost changes.',
  yieldHint: 'Units these lines make',
  group: 'Kind of cost',
  chooseUnit: (label: string) => `${label} unit`,
  spoonNote: 'Teaspoons, tablespoons and cups are US measures.',
  keepIngredient: 'Save as ingredient',
  keptIngredient: (name: string) => `“${name}” is in your ingredients`,
  needsName: 'Give the line a name and a price first.',
  linkedTo: (name: string) => `Linked to “${name}”`,
  batchCost: 'Batch cost',
  batchSize: 'Portions in the batch',
  portions: 'Portions used',
  pickTitle: 'Add to this recipe',
  pickSearch: 'Search ingredients and recipes',
  pickEmpty: 'Tap “Save as ingredient” on a line, or save a recipe, and it will be here for next time.',
  savedRecipe: (unitCost: string) => `Recipe · ${unitCost} a portion`,
  loop: (inner: string, outer: string) =>
    `“${inner}” already uses “${outer}”, so adding it would make a loop.`,
  selfLoop: (name: string) => `“${name}” cannot be a line of itself: that would make a loop.`,
  costTooLong: 'This cost has more than 12 digits, so it does not fit in a field.',
};

export const ingredientText = {
  title: 'Ingredients',
  tagline: 'Change a price once, see the whole menu',
  add: 'Add ingredient',
  edit: 'Edit ingredient',
  delete: 'Delete ingredient',
  search: 'Search ingredients',
  emptyTitle: 'No ingredients yet',
  emptyBody:
    'Keep what you buy here. When a price changes, you see every recipe and product that it touches.',
  noMatchBody: 'Try another spelling.',
  usage: (count: number) => (count ? `Used in ${counted(count, 'recipe')}` : 'Not used yet'),
  wasteNote: 'Recipes follow the price and the pack. Each line keeps its own waste and kind.',
  andMore: (count: number) => `and ${count} more`,
  unlinked: (count: number) =>
    `${counted(count, 'item keeps', 'items keep')} the same numbers, without the link.`,
};

export const repricingText = {
  title: 'Review the change',
  intro: (name: string, count: number) =>
    `“${name}” reaches ${counted(count, 'saved item')}, hardest hit first. Untick any that should keep their numbers.`,
  cost: 'Cost',
  margin: 'Margin',
  restore: (price: string) => `Charge ${price} to keep the old margin`,
  nowLoses: 'Makes a loss at the new cost',
  unchanged: 'Keeps its numbers',
  confirm: (count: number) => (count ? `Update ${counted(count, 'item')}` : 'Save without updating items'),
  done: (name: string, count: number) =>
    `Saved “${name}”${count ? ` and updated ${counted(count, 'item')}` : ''}`,
};
