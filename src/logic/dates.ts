import dayjs from 'dayjs';

export const now = () => new Date().toISOString();

export const dayLabel = (iso: string) => dayjs(iso).format('D MMM YYYY');

export const momentLabel = (iso: string) => dayjs(iso).format('D MMM YYYY, HH:mm');

/** Sorts by date in a folder, and reads as a date in any spreadsheet. */
export const sortableDay = (iso: string) => dayjs(iso).format('YYYY-MM-DD');
