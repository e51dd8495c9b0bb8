import { useEffect, useEffectEvent, useRef } from 'react';
import { useInFront, useOnline } from './useConnection';

/**
 * Runs `task` at once and then every `everyMs`, while the app is in front and
 * online; so it also runs on reconnecting, on coming back and when `subject`
 * changes. Null pauses it. The task must deal with its own failures.
 */
export function useRepeat(
  task: () => unknown,
  everyMs: number | null,
  subject?: unknown,
) {
  const online = useOnline();
  const inFront = useInFront();
  const running = online && inFront && everyMs !== null;
  const unfinished = useRef(0);

  const run = useEffectEvent(async () => {
    unfinished.current++;
    try {
      await task();
    } finally {
      unfinished.current--;
    }
  });

  useEffect(() => {
    if (running) void run();
  }, [running, subject]);

  useEffect(() => {
    if (!running) return;
    // A slow network must not pile runs up.
    const timer = setInterval(() => unfinished.current === 0 && run(), everyMs);
    return () => clearInterval(timer);
  }, [running, everyMs, subject]);
}
