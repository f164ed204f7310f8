import { causeOf } from '@/db/read';
import type { Documents } from '@/services/documents';
import type { Toasts } from './toasts';

/** The second tap of a double tap can land after a quick job has finished. */
const DOUBLE_TAP_MS = 400;

/** Runs one print, share or pick at a time, because overlapping calls can hang. Gives null if it did not run or failed. */
export function createHandOver(documents: Documents, toasts: Toasts) {
  let busy = false;
  let last = { action: '', at: 0 };

  return async function handOver<Action extends keyof Documents>(
    action: Action,
    failure: string,
    ...payload: Parameters<Documents[Action]>
  ): Promise<Awaited<ReturnType<Documents[Action]>> | null> {
    if (busy || (last.action === action && Math.abs(Date.now() - last.at) < DOUBLE_TAP_MS)) return null;
    busy = true;
    last = { action, at: Date.now() };
    try {
      return await Reflect.apply(documents[action], documents, payload);
    } catch (error) {
      toasts.fail(failure, causeOf(error));
      return null;
    } finally {
      busy = false;
    }
  };
}
