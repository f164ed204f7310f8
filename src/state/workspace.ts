import { createStore } from 'zustand/vanilla';
import { type Contents, openDatabase } from '@/db/database';
import { notationOf } from '@/logic/numbers/notation';
import { freshData } from '@/logic/records/data';
import type { Services } from '@/services';
import { createAutosave } from './autosave';
import { createDrafts } from './drafts';
import { createHandOver } from './handover';
import { createPurchases } from './purchases';
import { createRecords } from './records';
import { createToasts } from './toasts';

export type Workspace = ReturnType<typeof createWorkspace>;

/** All of the app's state, made from the services that an entry hands in. */
export function createWorkspace(services: Services) {
  const defaults = freshData(services.locale.currencyCode);
  const contents = createStore<Contents & { loaded: boolean }>(() => ({
    data: defaults,
    unreadable: [],
    loaded: false,
  }));
  const database = openDatabase(services.storage, defaults, (next) => contents.setState(next));
  const toasts = createToasts();
  const autosave = createAutosave();
  const drafts = createDrafts(database.commit, autosave, toasts);
  const purchases = createPurchases(services, database.commit);

  async function load() {
    await autosave.flush();
    await database.load();
    drafts.adopt(contents.getState().data.drafts);
    contents.setState({ loaded: true });
  }

  async function afterLaunch() {
    // The first launch stores the device's currency, so that travelling does not change it.
    await database.commit(({ settings }) =>
      settings === defaults.settings ? { settings: { ...settings } } : {},
    );
    await purchases.check();
  }

  /** A phone may kill the app without warning once it is off screen, and a purchase may be approved meanwhile. */
  async function onVisibilityChange(visible: boolean) {
    if (!visible) await autosave.flush();
    else if (contents.getState().loaded && !purchases.store.getState().owned) await purchases.check();
  }

  return {
    notation: notationOf(services.locale),
    region: services.locale.regionCode,
    contents,
    database,
    toasts,
    autosave,
    drafts,
    purchases,
    records: createRecords(database.commit, toasts),
    handOver: createHandOver(services.documents, toasts),
    load,
    afterLaunch,
    onVisibilityChange,
  };
}
