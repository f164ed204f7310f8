import { createStore } from 'zustand/vanilla';
import type { Commit } from '@/db/database';
import { isNewFormSlot, type StoredData } from '@/logic/records/data';
import type { Draft } from '@/logic/records/forms';
import { writeProblems } from '@/wording/storage';
import type { Autosave } from './autosave';
import type { Toasts } from './toasts';

type Drafts = StoredData['drafts'];

/** Forms live here, so that typing never waits for storage and goes on when storage fails. */
export function createDrafts(commit: Commit, autosave: Autosave, toasts: Toasts) {
  const store = createStore<Drafts>(() => ({}));
  let warned = false;

  async function persist() {
    const result = await commit(({ calculations }) => {
      // Changes to a deleted item go. An empty history may only be unreadable, so then all stay.
      const live = Object.entries(store.getState()).filter(
        ([slot]) =>
          isNewFormSlot(slot) || calculations.length === 0 || calculations.some(({ id }) => id === slot),
      );
      return { drafts: Object.fromEntries(live) };
    });
    const failed = 'problem' in result;
    if (failed && !warned && !toasts.store.getState().toast) toasts.fail(writeProblems.draft);
    warned = failed;
  }

  return {
    store,
    /** Takes in what storage held, without replacing anything typed since launch. */
    adopt: (stored: Drafts) => store.setState((typed) => ({ ...stored, ...typed })),
    replaceAll: (drafts: Drafts) => store.setState(drafts, true),
    put(slot: string, draft: Draft | undefined) {
      const { [slot]: previous, ...others } = store.getState();
      if (draft === previous) return;
      store.setState(draft ? { ...others, [slot]: draft } : others, true);
      autosave.schedule('drafts', persist);
    },
  };
}
