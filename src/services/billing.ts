/** What the store said. `notOwned` is a definite answer; any doubt is `unavailable`. */
export type StoreAnswer = 'owned' | 'notOwned' | 'pending' | 'cancelled' | 'unavailable';

/** The one non-consumable Pro product. No call rejects. */
export interface Billing {
  /** The store's own formatted price, or null when it cannot be reached. */
  getPrice(): Promise<string | null>;
  buy(): Promise<StoreAnswer>;
  /** May ask the user to sign in to the store, so it runs only on request. */
  restore(): Promise<StoreAnswer>;
  /** Never shows a prompt. */
  isOwned(): Promise<StoreAnswer>;
}
