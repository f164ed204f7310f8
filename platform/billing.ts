import type { Billing, StoreAnswer } from '@/services/billing';

import type { NativeStore, StorePurchase } from '../modules/store-billing';

export const PRO_PRODUCT_ID = 'marginwell.pro';

/** For queries only. The purchase sheet and the sign-in wait on a person, so they have no limit. */
export const QUERY_LIMIT_MS = 15_000;

const absentStore: Billing = {
  getPrice: async () => null,
  buy: async () => 'unavailable',
  restore: async () => 'unavailable',
  isOwned: async () => 'unavailable',
};

export function createStoreBilling(native: NativeStore | null): Billing {
  if (!native) return absentStore;

  // An approval that lands while the app is open must be acknowledged even if no other check follows.
  native.addListener('onPurchasesChanged', () => void readPurchases(native));

  let buying: Promise<StoreAnswer> | null = null;

  return {
    getPrice: () => readPrice(native),
    buy() {
      // A second tap joins the purchase under way instead of opening another sheet.
      buying ??= buyPro(native).finally(() => {
        buying = null;
      });
      return buying;
    },
    async restore() {
      const sync = await nullOnFailure(() => native.syncAccount());
      return sync === 'synced' ? checkOwnership(native) : (sync ?? 'unavailable');
    },
    isOwned: () => checkOwnership(native),
  };
}

async function buyPro(native: NativeStore): Promise<StoreAnswer> {
  // Loaded afresh each time, because Play can refuse stale product details.
  if ((await readPrice(native)) === null) return 'unavailable';

  const checkout = await nullOnFailure(() => native.checkOut(PRO_PRODUCT_ID));
  if (checkout?.outcome === 'cancelled') return 'cancelled';
  if (checkout?.outcome === 'deferred') return 'pending';

  // "Already owned" carries no purchase, and a sheet can fail after taking payment, so ask again.
  const answer = checkout?.purchases.length
    ? acceptPurchases(native, checkout.purchases)
    : await readPurchases(native);
  return answer === 'notOwned' ? 'unavailable' : answer;
}

async function checkOwnership(native: NativeStore): Promise<StoreAnswer> {
  const answer = await readPurchases(native);
  if (answer !== 'notOwned') return answer;

  // A lapsed cache also lists nothing, so an empty list counts only if the store answers a product query.
  return (await readPrice(native)) === null ? 'unavailable' : 'notOwned';
}

function readPrice(native: NativeStore): Promise<string | null> {
  return queryStore(() => native.loadProduct(PRO_PRODUCT_ID));
}

async function readPurchases(native: NativeStore): Promise<StoreAnswer> {
  const purchases = await queryStore(() => native.listPurchases(PRO_PRODUCT_ID));
  return purchases ? acceptPurchases(native, purchases) : 'unavailable';
}

/** Acknowledges what has been paid for, and says what the list amounts to. */
function acceptPurchases(native: NativeStore, purchases: StorePurchase[]): StoreAnswer {
  const paid = purchases.filter(({ state }) => state === 'purchased');

  // Play refunds what stays unacknowledged for three days. Pro does not wait: each check tries again.
  for (const { token, acknowledged } of paid) {
    if (!acknowledged) void nullOnFailure(() => native.acknowledge(token));
  }

  if (paid.length > 0) return 'owned';
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  // An unverified purchase proves nothing either way.
  return purchases.length > 0 ? 'unavailable' : 'notOwned';
}

/** Null when the store fails or takes too long. */
function queryStore<T>(call: () => Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), QUERY_LIMIT_MS);
    void nullOnFailure(call).then((reply) => {
      clearTimeout(timer);
      resolve(reply);
    });
  });
}

async function nullOnFailure<T>(call: () => Promise<T>): Promise<T | null> {
  try {
    return (await call()) ?? null;
  } catch {
    return null;
  }
}
