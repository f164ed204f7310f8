import * as v from 'valibot';
import { backupText, dataNames } from '@/wording/storage';
import type { Table, TableRow } from '../outcome/outcome';
import { checkData } from './check';
import { type DataChange, isNewFormSlot, type StoredData } from './data';
import { keepSimulated } from './edits';
import { BACKUP_LIMIT_BYTES, STORAGE_LIMIT_BYTES, utf8Bytes } from './limits';
import { Timestamp } from './values';

const SCHEMA_VERSION = 1;

export const BACKED_UP = ['calculations', 'settings', 'simulation', 'profiles', 'ingredients'] as const;

type BackedUp = (typeof BACKED_UP)[number];

export interface Backup {
  exportedAt: string | null;
  /** A key that could not be read when the backup was made is absent. */
  data: Partial<Pick<StoredData, BackedUp>> & Pick<StoredData, 'calculations'>;
}

export function writeBackup(data: StoredData, leftOut: BackedUp[], exportedAt: string): string {
  // Ownership belongs to the store account, so it never travels in a file.
  const contents = {
    ...data,
    settings: { ...data.settings, proUnlocked: undefined, lastBackupAt: exportedAt },
  };
  const included = BACKED_UP.filter((key) => !leftOut.includes(key)).map((key) => [key, contents[key]]);
  return JSON.stringify({
    app: 'marginwell',
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    ...Object.fromEntries(included),
  });
}

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ schemaVersion: v.nonNullish(v.unknown()) }),
);

export async function openBackup(file: {
  size: number;
  text(): Promise<string>;
}): Promise<Backup | { cause: string }> {
  const { causes } = backupText;
  if (file.size > BACKUP_LIMIT_BYTES) return { cause: causes.fileTooLarge };
  // trim() also removes the byte order mark that some editors add.
  const text = (await file.text()).trim();
  if (!text) return { cause: causes.empty };
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success)
    return { cause: envelope.issues[0].type === 'parse_json' ? causes.notJson : causes.notOurs };
  const { schemaVersion, exportedAt, ...contents } = envelope.output;
  if (schemaVersion !== SCHEMA_VERSION)
    return { cause: causes.version(JSON.stringify(schemaVersion).slice(0, 20)) };

  const data: Backup['data'] = { calculations: [] };
  for (const key of BACKED_UP) {
    if (key !== 'calculations' && !(key in contents)) continue;
    const checked = checkData(key, contents[key]);
    if ('problem' in checked) return { cause: checked.problem };
    Object.assign(data, { [key]: checked.value });
  }
  const bytes = Object.values(data).reduce((total, value) => total + utf8Bytes(JSON.stringify(value)), 0);
  if (bytes - utf8Bytes(JSON.stringify(data.settings) ?? '') > STORAGE_LIMIT_BYTES)
    return { cause: causes.dataTooLarge };
  return { exportedAt: v.is(Timestamp, exportedAt) ? exportedAt : null, data };
}

/** Counts on the device and in the file, with any decrease marked. */
export function compareWithBackup(current: StoredData, { data }: Backup): Table {
  const row = (id: string, label: string, now: number | string, inFile?: number | string): TableRow => {
    const lost = typeof now === 'number' && typeof inFile === 'number' ? now - inFile : 0;
    return {
      label,
      detail: lost > 0 ? backupText.fewer(lost) : undefined,
      cells: [
        { text: String(now) },
        { id, text: String(inFile ?? backupText.kept), tone: lost > 0 ? 'loss' : undefined },
      ],
    };
  };
  const lists = ['calculations', 'ingredients', 'profiles'] as const;
  return {
    title: backupText.contents,
    columns: [backupText.onDevice, backupText.inFile],
    rows: [
      ...lists.map((key) => row(key, dataNames[key], current[key].length, data[key]?.length)),
      row('simulation', backupText.simulated, current.simulation.items.length, data.simulation?.items.length),
      row('currency', backupText.currency, current.settings.currency, data.settings?.currency),
    ],
  };
}

/** What restoring writes. Keys that the file leaves out keep what the device has. */
export function restoreChange(current: StoredData, { data }: Backup): DataChange {
  // Unsaved changes to items go with the items; new forms stay.
  const drafts = Object.entries(current.drafts).filter(([slot]) => isNewFormSlot(slot));
  return {
    ...data,
    settings: data.settings
      ? { ...data.settings, proUnlocked: current.settings.proUnlocked }
      : current.settings,
    simulation: keepSimulated(data.simulation ?? current.simulation, data.calculations),
    drafts: Object.fromEntries(drafts),
  };
}
