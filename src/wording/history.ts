import { counted } from './common';

export const historyText = {
  title: 'History',
  search: 'Search by name',
  all: 'All',
  frequent: 'Frequent',
  sort: 'Sort',
  orders: { recent: 'Most recent', name: 'Name', margin: 'Highest margin' },
  count: (shown: number, total: number) =>
    shown === total ? counted(total, 'item') : `${shown} of ${counted(total, 'item')}`,
  margin: (percent: string) => `${percent} margin`,
  exportCsv: 'Export CSV',
  exportFailed: 'The CSV file could not be made.',
  nothingListed: 'No items are listed, so there is nothing to export.',
  emptyTitle: 'No saved calculations yet',
  emptyBody: 'Save a calculation and it waits here, ready to reopen.',
  noMatchBody: 'Nothing has this name and these filters.',
  showAll: 'Show everything',
  star: (name: string) => `Frequent: ${name}`,
  actions: (name: string) => `More actions for ${name}`,
  rename: 'Rename',
};
