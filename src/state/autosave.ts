const QUIET_MS = 500;

export type Autosave = ReturnType<typeof createAutosave>;

/** Holds writes back until typing pauses. `flush` runs them at once, as when the app leaves the screen. */
export function createAutosave() {
  const waiting = new Map<string, () => Promise<unknown>>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flush() {
    clearTimeout(timer);
    const writes = [...waiting.values()];
    waiting.clear();
    await Promise.all(writes.map((write) => write()));
  }

  /** A later write of the same subject replaces the one that is waiting. */
  function schedule(subject: string, write: () => Promise<unknown>) {
    waiting.set(subject, write);
    clearTimeout(timer);
    timer = setTimeout(flush, QUIET_MS);
  }

  return { schedule, flush };
}
