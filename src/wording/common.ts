export const APP_NAME = 'Marginwell';

export const DISCLAIMER =
  'Results are for reference only, based on the values entered. Consult a professional for tax, accounting or legal decisions.';

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const commonText = {
  yes: 'Yes',
  no: 'No',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  delete: 'Delete',
  undo: 'Undo',
  hideMessage: 'Hide message',
  dismiss: 'Dismiss',
  help: 'Help',
  goHome: 'Go to Home',
  nextField: 'Next field',
  previousField: 'Previous field',
  clearSearch: 'Clear search',
  noMatches: 'No matches',
  copy: 'Copy',
  copied: (text: string) => `Copied ${text}`,
  deleted: (name: string) => `Deleted “${name}”`,
  discardQuestion: 'Discard what you typed?',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  otherCurrency: (theirs: string | undefined, ours: string) => `In ${theirs}, not ${ours}`,
};

export const troubleText = {
  crashTitle: 'Something went wrong',
  crashBody: 'Your saved calculations and what you were typing are safe on this device.',
  lostTitle: 'Page not found',
  lostBody: 'This link does not lead anywhere in Marginwell.',
};
