import { useRef, useState } from "react";

/** Wraps a task so that a second tap does nothing while the first is under way. */
export function useOnce<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => void, busy: boolean] {
  // State alone would let two taps through when both come before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void task(...args).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return [run, busy];
}
