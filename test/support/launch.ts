import { vi } from 'vitest';
import { putRecords } from '@/logic/records/edits';
import { createWorkspace } from '@/state/workspace';

/** Starts the app's state on a storage stand-in, as a launch does. */
export async function launch(storage, services = {}) {
  const documents = { shareFile: vi.fn(async () => 'done'), pickFile: vi.fn(async () => null) };
  const workspace = createWorkspace({
    storage,
    documents,
    billing: { isOwned: async () => 'unavailable' },
    network: { isOnline: async () => true },
    locale: {
      languageTag: 'en-US',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
      regionCode: 'US',
      currencyCode: 'USD',
    },
    ...services,
  });
  await workspace.load();
  await workspace.afterLaunch();
  return {
    ...workspace,
    documents,
    data: () => workspace.contents.getState().data,
    unreadableKeys: () => workspace.contents.getState().unreadable.map(({ key }) => key),
    toast: () => workspace.toasts.store.getState().toast,
    save: (item) =>
      workspace.records.attempt(({ calculations }) => ({ calculations: putRecords(calculations, [item]) })),
  };
}

export const fileOf = (text) => ({ size: Buffer.byteLength(text), text: async () => text });
