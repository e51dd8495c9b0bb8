import { useEffect, useEffectEvent } from 'react';
import { useInFront, useOnline } from './useConnection';

/**
 * Runs `task` at once and then `everyMs` after each run ends, while the app is
 * in front and online; so it also runs on reconnecting, on coming back and when
 * `subject` changes. Null pauses it. The task must deal with its own failures.
 */
export function useRepeat(
  task: () => unknown,
  everyMs: number | null,
  subject?: unknown,
) {
  const online = useOnline();
  const inFront = useInFront();
  const runTask = useEffectEvent(task);
  const latestPause = useEffectEvent(() => everyMs ?? 0);
  const running = online && inFront && everyMs !== null;

  useEffect(() => {
    if (!running) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function run() {
      try {
        await runTask();
      } finally {
        if (!stopped) timer = setTimeout(run, latestPause());
      }
    }
    void run();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [running, subject]);
}
