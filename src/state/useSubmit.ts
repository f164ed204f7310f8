import { useRef, useState } from 'react';
import type { Refusal } from './records';

export type Submission = ReturnType<typeof useSubmit>;

/** Runs a sheet's write once however often it is tapped, and keeps the reason if it is refused. */
export function useSubmit() {
  const running = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function submit(write: () => Refusal, onDone: () => void) {
    if (running.current) return;
    running.current = true;
    const refusal = await write();
    setProblem(refusal);
    // After a success it stays locked, because the sheet is about to close.
    if (refusal) running.current = false;
    else onDone();
  }

  return { problem, setProblem, submit };
}
