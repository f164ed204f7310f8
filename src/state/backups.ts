import { causeOf, JOURNAL, keysOf } from '@/db/read';
import { now } from '@/logic/dates';
import { BACKED_UP, type Backup, openBackup, restoreChange, writeBackup } from '@/logic/records/backup';
import type { DataChange } from '@/logic/records/data';
import { fileNameFor } from '@/logic/report/fileName';
import { reportText } from '@/wording/report';
import { backupText, recoveryText, writeProblems } from '@/wording/storage';
import type { Refusal } from './records';
import type { Workspace } from './workspace';

export async function exportBackup(workspace: Workspace, action: 'shareFile' | 'saveFile') {
  const { autosave, contents, handOver, records, toasts } = workspace;
  await autosave.flush();
  const { data, unreadable } = contents.getState();
  const leftOut = BACKED_UP.filter((key) => unreadable.some((entry) => entry.key === key));
  if (leftOut.includes('calculations')) return toasts.fail(backupText.refused);

  const lastBackupAt = now();
  const handed = await handOver(action, backupText.failed, {
    text: writeBackup(data, leftOut, lastBackupAt),
    fileName: fileNameFor('backup', lastBackupAt, 'json'),
    mimeType: 'application/json',
  });
  if (handed !== 'done') return;
  await records.attempt(({ settings }) => ({ settings: { ...settings, lastBackupAt } }));
  toasts.show(
    leftOut.length ? { message: backupText.leftOut(leftOut), isError: true } : { message: backupText.made },
  );
}

/** Null when nothing was chosen. */
export async function chooseBackup({ handOver }: Workspace) {
  const file = await handOver('pickFile', backupText.pickFailed);
  return file && openBackup(file).catch((error) => ({ cause: `${backupText.pickFailed} ${causeOf(error)}` }));
}

export async function restoreFrom(
  { autosave, database, drafts, toasts }: Workspace,
  backup: Backup,
): Refusal {
  await autosave.flush();
  const replace = (alongside: DataChange) =>
    database.commit(
      (data) => ({ ...restoreChange(data, backup), ...alongside }),
      [...keysOf(backup.data), 'drafts', JOURNAL],
    );
  let result = await replace({});
  // Unsaved forms give way when a full-size backup needs their room.
  if ('problem' in result && result.problem === writeProblems.full) result = await replace({ drafts: {} });
  if ('problem' in result) return result.problem;
  drafts.replaceAll(result.after.drafts);
  toasts.show({ message: backupText.restored(backup.data.calculations.length) });
  return null;
}

export async function retryReading({ load, contents, toasts }: Workspace) {
  await load();
  if (contents.getState().unreadable.length > 0) toasts.fail(recoveryText.stillUnreadable);
  else toasts.show({ message: recoveryText.recovered });
}

export async function exportRawText({ contents, handOver, toasts }: Workspace) {
  const texts = contents.getState().unreadable.filter(({ raw }) => raw !== null);
  if (texts.length === 0) return toasts.fail(recoveryText.noRawText);
  await handOver('shareFile', reportText.shareFailed, {
    text: texts.map(({ key, raw }) => (texts.length > 1 ? `[${key}]\n${raw}` : raw)).join('\n\n'),
    fileName: fileNameFor('raw data', now(), 'txt'),
    mimeType: 'text/plain',
  });
}

export async function startFresh({ contents, database }: Workspace): Refusal {
  const result = await database.commit(
    () => ({}),
    contents.getState().unreadable.map(({ key }) => key),
  );
  return 'problem' in result ? result.problem : null;
}
