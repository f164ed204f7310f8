import { createStore } from 'zustand/vanilla';
import type { Billing, StoreAnswer } from '@/services/billing';
import type { KeyValueStorage } from '@/services/storage';

const PRICE = '$9.99';

/** What the pretend store says about ownership: `owned`, `pending`, `unavailable`, or else not owned. */
export const ACCOUNT_KEY = 'dev.store';
/** How a purchase ends. Unset, the pretend store's sheet asks. */
export const OUTCOME_KEY = 'dev.purchaseOutcome';

export const PURCHASE_OUTCOMES = ['owned', 'pending', 'unavailable', 'cancelled'] as const;

export type LocalBilling = ReturnType<typeof createLocalBilling>;

export function createLocalBilling(storage: KeyValueStorage) {
  const checkout = createStore<{ answer: ((outcome: StoreAnswer) => void) | null }>(() => ({ answer: null }));

  async function setting(key: string) {
    const stored = await storage.getItem(key);
    return PURCHASE_OUTCOMES.find((outcome) => outcome === stored);
  }

  const account = async () => (await setting(ACCOUNT_KEY)) ?? 'notOwned';

  const billing: Billing = {
    getPrice: async () => ((await account()) === 'unavailable' ? null : PRICE),
    isOwned: account,
    restore: account,
    async buy() {
      const state = await account();
      if (state === 'owned' || state === 'unavailable') return state;
      const outcome =
        (await setting(OUTCOME_KEY)) ??
        (await new Promise<StoreAnswer>((answer) => checkout.setState({ answer })));
      checkout.setState({ answer: null });
      if (outcome === 'owned' || outcome === 'pending') await storage.setItem(ACCOUNT_KEY, outcome);
      return outcome;
    },
  };
  return { ...billing, checkout };
}
