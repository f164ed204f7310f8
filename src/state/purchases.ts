import { createStore } from 'zustand/vanilla';
import type { Commit } from '@/db/database';
import type { Services } from '@/services';
import type { StoreAnswer } from '@/services/billing';

export function createPurchases({ billing, network }: Pick<Services, 'billing' | 'network'>, commit: Commit) {
  /** The store's last definite answer. It outranks the cached flag, so Pro works even if caching fails. */
  const store = createStore<{ owned: boolean | null }>(() => ({ owned: null }));
  let asked = 0;
  let lastOwnedAt = 0;

  async function ask(question: () => Promise<StoreAnswer>): Promise<StoreAnswer> {
    const turn = ++asked;
    const answer = await question();
    // A slow check that began before a purchase went through must not take it back.
    if (answer !== 'owned' && (answer !== 'notOwned' || turn <= lastOwnedAt)) return answer;
    const proUnlocked = answer === 'owned';
    if (proUnlocked) lastOwnedAt = asked;
    store.setState({ owned: proUnlocked });
    await commit(({ settings }) =>
      settings.proUnlocked === proUnlocked ? {} : { settings: { ...settings, proUnlocked } },
    );
    return answer;
  }

  const askOnline = async (question: () => Promise<StoreAnswer>) =>
    (await network.isOnline()) ? ask(question) : 'unavailable';

  return {
    store,
    check: () => ask(() => billing.isOwned()),
    buy: () => askOnline(() => billing.buy()),
    restore: () => askOnline(() => billing.restore()),
    price: async () => ((await network.isOnline()) ? billing.getPrice() : null),
  };
}
