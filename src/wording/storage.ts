import { counted } from './common';

export const dataNames = {
  calculations: 'Saved calculations',
  settings: 'Settings',
  simulation: 'Monthly simulation',
  profiles: 'Fee profiles',
  ingredients: 'Ingredients',
  drafts: 'Unsaved forms',
  journal: 'An interrupted change',
};

type Named = keyof typeof dataNames;

const listed = (keys: Named[]) => keys.map((key) => dataNames[key].toLowerCase()).join(', ');

export const shapeProblems = {
  place: (key: Named, position?: number) => dataNames[key] + (position ? `, entry ${position}` : ''),
  badValue: (place: string, field: string | null, missing: boolean) =>
    `${place}: ${field ? `“${field}”` : 'the content'} is ${missing ? 'missing' : 'not valid'}.`,
  notList: (key: Named) => `${dataNames[key]}: the list is missing.`,
  duplicateId: (place: string) => `${place}: its id is a duplicate of an earlier one.`,
  notJson: (key: Named) => `${dataNames[key]}: the stored text is damaged.`,
  readFailed: (key: Named, cause: string) => `${dataNames[key]}: the device could not read it (${cause}).`,
};

export const writeProblems = {
  locked: (keys: Named[]) =>
    `Not saved. Some data could not be read (${listed(keys)}), and saving would overwrite it. See the notice on Home.`,
  full: 'Not saved. Stored data is limited to 1.8 MB, and this would pass it. Make a backup, then delete items that you no longer need.',
  invalid: (problem: string) => `Not saved. ${problem}`,
  failed: (cause: string) => `Not saved. The device could not write it (${cause}). Nothing was changed.`,
  draft: 'This form could not be kept on the device, so it will be gone if the app closes.',
};

export const recoveryText = {
  title: 'Some saved data could not be read',
  body: 'It is untouched, and nothing will be written over it. The calculators still work.',
  retry: 'Retry',
  stillUnreadable: 'It still cannot be read.',
  recovered: 'Your data is back',
  exportRaw: 'Export the raw text',
  noRawText: 'The device returned no text to export.',
  restore: 'Restore a backup',
  startFresh: 'Start fresh',
  confirmTitle: 'Start fresh?',
  confirmBody: (keys: Named[]) =>
    `This erases what could not be read (${listed(keys)}) and cannot be undone. Everything else stays. Export the raw text first if you may want it.`,
  confirm: 'Erase and start fresh',
};

export const backupText = {
  title: 'Backup and restore',
  makeBody:
    'One file with your calculations, ingredients, fee profiles, simulation and settings. Keep it somewhere other than this phone.',
  export: 'Export backup',
  saveToFolder: 'Save backup to a folder',
  last: 'Last backup',
  never: 'Never',
  made: 'Backup made',
  leftOut: (keys: Named[]) => `Backup made without what could not be read: ${listed(keys)}.`,
  refused: 'No backup was made: your saved calculations could not be read, so it would be empty.',
  failed: 'The backup could not be made.',
  restore: 'Restore from a backup',
  pickFailed: 'The file could not be opened.',
  invalid: 'This file is not a valid backup',
  nothingChanged: 'Your data has not been changed.',
  chooseAnother: 'Choose another file',
  previewTitle: 'Restore this backup?',
  madeOn: (date: string) => `Made on ${date}`,
  contents: 'Contents',
  onDevice: 'Now',
  inFile: 'In the file',
  kept: 'Kept',
  fewer: (count: number) => `${count} fewer`,
  simulated: 'Simulated items',
  currency: 'Currency',
  warning: (count: number) =>
    `The file replaces the data on this device${count ? `, including ${counted(count, 'saved calculation')}` : ''}. This cannot be undone.`,
  confirm: 'Replace my data',
  restored: (count: number) => `Restored ${counted(count, 'calculation')}`,
  causes: {
    fileTooLarge: 'It is larger than 10 MB.',
    dataTooLarge: 'It holds more than the 1.8 MB that can be stored.',
    empty: 'It is empty.',
    notJson: 'It is not JSON text in UTF-8, or it was cut short.',
    notOurs: 'It has no schema version, so it was not made by Marginwell.',
    version: (found: string) => `Its schema version is ${found}, and this app reads version 1.`,
  },
};
