import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { CheckoutResult, NativeStore, StorePurchase } from '../modules/store-billing';
import { createStoreBilling, QUERY_LIMIT_MS } from './billing';

const STORE_PRICE = '4,99\u00a0€';
const AN_HOUR_MS = 3_600_000;

const justPaid: StorePurchase = { token: 'paid', state: 'purchased', acknowledged: false };
const longOwned: StorePurchase = { token: 'old', state: 'purchased', acknowledged: true };
const awaitingPayment: StorePurchase = { token: 'waiting', state: 'pending', acknowledged: false };
const unverified: StorePurchase = { token: 'doubtful', state: 'unverified', acknowledged: false };

const refuse = () => Promise.reject(new Error('The store refused'));
const staySilent = () => new Promise<never>(() => {});
const throwAtOnce = (): never => {
  throw new Error('The native call failed');
};
const afterAnHour = <T>(reply: T) => new Promise<T>((resolve) => setTimeout(resolve, AN_HOUR_MS, reply));
const completedWith = (...purchases: StorePurchase[]): CheckoutResult => ({
  outcome: 'completed',
  purchases,
});

const storeErrors = [
  ['rejects', refuse],
  ['throws', throwAtOnce],
] as const;
const storeFaults = [...storeErrors, ['never answers', staySilent]] as const;
const productFaults = [...storeFaults, ['finds no product', async () => null]] as const;

/** A reachable store that lists the given purchases and completes any new one. */
function storeHolding(...purchases: StorePurchase[]) {
  const native = {
    loadProduct: vi.fn<NativeStore['loadProduct']>(async () => STORE_PRICE),
    listPurchases: vi.fn<NativeStore['listPurchases']>(async () => purchases),
    checkOut: vi.fn<NativeStore['checkOut']>(async () => completedWith(justPaid)),
    acknowledge: vi.fn<NativeStore['acknowledge']>(async () => {}),
    syncAccount: vi.fn<NativeStore['syncAccount']>(async () => 'synced'),
    addListener: vi.fn<NativeStore['addListener']>(() => ({ remove() {} })),
  };
  return { native, billing: createStoreBilling(native) };
}

async function afterAllTimers<T>(call: Promise<T>): Promise<T> {
  await vi.runAllTimersAsync();
  return call;
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('createStoreBilling', () => {
  it('is unavailable where the native module is absent', async () => {
    const billing = createStoreBilling(null);
    expect(await billing.getPrice()).toBeNull();
    expect(await billing.buy()).toBe('unavailable');
    expect(await billing.restore()).toBe('unavailable');
    expect(await billing.isOwned()).toBe('unavailable');
  });

  it('names the product as the store listings do', async () => {
    const { native, billing } = storeHolding();
    await billing.isOwned();
    await billing.buy();
    expect(native.listPurchases).toHaveBeenCalledWith('marginwell.pro');
    expect(native.loadProduct).toHaveBeenCalledWith('marginwell.pro');
    expect(native.checkOut).toHaveBeenCalledWith('marginwell.pro');
  });

  it('leaves no timer running once the store has answered', async () => {
    await storeHolding().billing.isOwned();
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('getPrice', () => {
  it("gives the store's text unchanged", async () => {
    expect(await storeHolding().billing.getPrice()).toBe(STORE_PRICE);
  });

  it.each(productFaults)('is null when the product query %s', async (_, fault) => {
    const { native, billing } = storeHolding();
    native.loadProduct.mockImplementation(fault);
    expect(await afterAllTimers(billing.getPrice())).toBeNull();
  });

  it('waits for the whole limit and no longer', async () => {
    const { native, billing } = storeHolding();
    native.loadProduct.mockImplementation(staySilent);
    const answered = vi.fn();
    void billing.getPrice().then(answered);

    await vi.advanceTimersByTimeAsync(QUERY_LIMIT_MS - 1);
    expect(answered).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalledWith(null);
  });
});

describe.each(['isOwned', 'restore'] as const)('the ownership check in %s', (method) => {
  it.each([
    ['owned', 'an acknowledged purchase', [longOwned]],
    ['owned', 'an unacknowledged purchase', [justPaid]],
    ['owned', 'a paid purchase among others', [unverified, awaitingPayment, longOwned]],
    ['pending', 'a purchase that awaits payment', [awaitingPayment]],
    ['unavailable', 'an unverified purchase', [unverified]],
    ['notOwned', 'nothing', []],
  ])('is %s when the store lists %s', async (answer, _, purchases) => {
    expect(await storeHolding(...purchases).billing[method]()).toBe(answer);
  });

  it.each(storeFaults)('is unavailable when the purchase query %s', async (_, fault) => {
    const { native, billing } = storeHolding();
    native.listPurchases.mockImplementation(fault);
    expect(await afterAllTimers(billing[method]())).toBe('unavailable');
  });

  it.each(productFaults)("doubts an empty list when this check's product query %s", async (_, fault) => {
    const { native, billing } = storeHolding();
    expect(await billing[method]()).toBe('notOwned');

    native.loadProduct.mockImplementation(fault);
    expect(await afterAllTimers(billing[method]())).toBe('unavailable');
  });

  it('trusts a listed purchase even when the product query fails', async () => {
    const { native, billing } = storeHolding(longOwned);
    native.loadProduct.mockImplementation(refuse);
    expect(await billing[method]()).toBe('owned');
  });
});

describe('buy', () => {
  it.each<[string, string, CheckoutResult]>([
    ['owned', 'a paid purchase', completedWith(justPaid)],
    ['pending', "Play's pending purchase", completedWith(awaitingPayment)],
    ['pending', "StoreKit's request for approval", { outcome: 'deferred', purchases: [] }],
    ['cancelled', 'a cancellation', { outcome: 'cancelled', purchases: [] }],
    ['unavailable', 'an unverified purchase', completedWith(unverified)],
  ])('is %s when the sheet ends in %s', async (answer, _, checkout) => {
    const { native, billing } = storeHolding();
    native.checkOut.mockResolvedValue(checkout);
    expect(await billing.buy()).toBe(answer);
    expect(native.acknowledge.mock.calls).toEqual(answer === 'owned' ? [[justPaid.token]] : []);
  });

  it.each(productFaults)('opens no sheet when a fresh product query %s', async (_, fault) => {
    const { native, billing } = storeHolding();
    await billing.getPrice();

    native.loadProduct.mockImplementation(fault);
    expect(await afterAllTimers(billing.buy())).toBe('unavailable');
    expect(native.checkOut).not.toHaveBeenCalled();
  });

  describe.each<[string, NativeStore['checkOut']]>([
    ['says already owned', async () => ({ outcome: 'alreadyOwned', purchases: [] })],
    ['completes without a purchase', async () => completedWith()],
    ['rejects', refuse],
    ['throws', throwAtOnce],
  ])('when the sheet %s', (_, checkOut) => {
    it.each([
      ['owned', 'a paid purchase', [justPaid]],
      ['pending', 'a purchase that awaits payment', [awaitingPayment]],
      ['unavailable', 'nothing', []],
    ])('is %s if a new query lists %s', async (answer, _, purchases) => {
      const { native, billing } = storeHolding(...purchases);
      native.checkOut.mockImplementation(checkOut);
      expect(await billing.buy()).toBe(answer);
      expect(native.acknowledge.mock.calls).toEqual(answer === 'owned' ? [[justPaid.token]] : []);
    });

    it('is unavailable if the new query never answers', async () => {
      const { native, billing } = storeHolding();
      native.checkOut.mockImplementation(checkOut);
      native.listPurchases.mockImplementation(staySilent);
      expect(await afterAllTimers(billing.buy())).toBe('unavailable');
    });
  });

  it('puts no time limit on the sheet', async () => {
    const { native, billing } = storeHolding();
    native.checkOut.mockImplementation(() => afterAnHour(completedWith(justPaid)));
    expect(await afterAllTimers(billing.buy())).toBe('owned');
  });

  it('opens one sheet for a double tap', async () => {
    const { native, billing } = storeHolding();
    expect(await Promise.all([billing.buy(), billing.buy()])).toEqual(['owned', 'owned']);
    expect(native.checkOut).toHaveBeenCalledOnce();
  });

  it('can be tried again after a failure', async () => {
    const { native, billing } = storeHolding();
    native.checkOut.mockImplementationOnce(refuse);
    expect(await billing.buy()).toBe('unavailable');
    expect(await billing.buy()).toBe('owned');
  });
});

describe('the store sign-in', () => {
  it('is asked for by restore alone', async () => {
    const { native, billing } = storeHolding();
    await billing.getPrice();
    await billing.isOwned();
    await billing.buy();
    expect(native.syncAccount).not.toHaveBeenCalled();

    await billing.restore();
    expect(native.syncAccount).toHaveBeenCalledOnce();
  });

  it('has no time limit, and ends before purchases are read', async () => {
    const { native, billing } = storeHolding();
    native.syncAccount.mockImplementation(async () => {
      native.listPurchases.mockResolvedValue(await afterAnHour([longOwned]));
      return 'synced';
    });
    expect(await afterAllTimers(billing.restore())).toBe('owned');
  });

  it('cancels the restore when dismissed', async () => {
    const { native, billing } = storeHolding();
    native.syncAccount.mockResolvedValue('cancelled');
    expect(await billing.restore()).toBe('cancelled');
  });

  it.each(storeErrors)('makes the restore unavailable when it %s', async (_, fault) => {
    const { native, billing } = storeHolding();
    native.syncAccount.mockImplementation(fault);
    expect(await billing.restore()).toBe('unavailable');
  });
});

describe('acknowledging', () => {
  it('covers only paid purchases that still need it', async () => {
    const { native, billing } = storeHolding(longOwned, awaitingPayment, unverified, justPaid);
    await billing.isOwned();
    expect(native.acknowledge.mock.calls).toEqual([[justPaid.token]]);
  });

  it.each(storeFaults)('does not hold up Pro when it %s, and is retried at each check', async (_, fault) => {
    const { native, billing } = storeHolding(justPaid);
    native.acknowledge.mockImplementation(fault);
    expect(await billing.buy()).toBe('owned');
    expect(await billing.isOwned()).toBe('owned');
    expect(await billing.restore()).toBe('owned');
    expect(native.acknowledge).toHaveBeenCalledTimes(3);
  });

  it('follows an approval that arrives while the app is open', async () => {
    const { native } = storeHolding(justPaid);
    for (const [, announceChange] of native.addListener.mock.calls) announceChange();
    await vi.runAllTimersAsync();
    expect(native.acknowledge.mock.calls).toEqual([[justPaid.token]]);
  });
});
