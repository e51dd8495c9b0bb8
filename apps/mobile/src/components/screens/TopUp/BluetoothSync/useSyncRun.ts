import { useEffect, useRef, useState } from 'react';
import { reportCrash } from 'src/device/crashReports';
import { isDenial, SyncFailure } from 'src/device/syncFailure';
import { useInFront } from 'src/hooks';
import { meterLink } from 'src/sync/phoneLink';
import { syncMeter, type SyncTarget } from 'src/sync/syncMeter';
import { NOT_STARTED, type SyncRun } from './syncRun';

interface UnderWay {
  stop: AbortController;
  appWasLeft: boolean;
}

function failureOf(error: unknown) {
  if (error instanceof SyncFailure) return error;
  reportCrash(error);
  return new SyncFailure('RadioNotReady');
}

export function useSyncRun(target: SyncTarget) {
  const [run, setRun] = useState(NOT_STARTED);
  const underWay = useRef<UnderWay | null>(null);
  /** Outlasts the run, since the meter's log is read after the result is shown. */
  const lastStop = useRef<AbortController | null>(null);
  const inFront = useInFront();

  useEffect(() => () => underWay.current?.stop.abort(), []);

  // Both systems stop a hidden app's timers, which would leave the scan or the
  // link open. Android's permission prompt hides the app too, but comes before either.
  const usingRadio = run.stage === 'running' && run.step.name !== 'Preparing';
  useEffect(() => {
    if (inFront || !usingRadio || !underWay.current) return;
    underWay.current.appWasLeft = true;
    underWay.current.stop.abort();
  }, [inFront, usingRadio]);

  useEffect(() => {
    if (!inFront && !underWay.current) lastStop.current?.abort();
  }, [inFront]);

  // On opening, and again on the way back from the phone's settings.
  useEffect(() => {
    if (!inFront || underWay.current) return;
    const show = (failure: SyncFailure | null) =>
      setRun(now => {
        if (now.stage === 'ended' && isDenial(now.failure?.problem ?? null)) {
          return failure ? now : NOT_STARTED;
        }
        return now.stage === 'ready' && isDenial(failure?.problem ?? null)
          ? { ...now, stage: 'ended', failure }
          : now;
      });
    meterLink.checkPermission().then(
      () => show(null),
      error => show(failureOf(error)),
    );
  }, [inFront]);

  async function start() {
    if (underWay.current) return;
    const stop = new AbortController();
    underWay.current = { stop, appWasLeft: false };
    lastStop.current = stop;
    const amend = (change: Partial<SyncRun>) =>
      setRun(now => ({ ...now, ...change }));
    setRun({ ...NOT_STARTED, stage: 'running' });
    const failure = await syncMeter(target, {
      signal: stop.signal,
      onTokens: tokens => amend({ tokens }),
      onStep: step => amend({ step }),
      onReadingLog: isReadingLog => amend({ isReadingLog }),
      onAnswer: answer =>
        setRun(now => ({ ...now, answers: [...now.answers, answer] })),
    }).then(() => null, failureOf);
    const interrupted = failure && underWay.current.appWasLeft;
    underWay.current = null;
    amend({
      stage: 'ended',
      failure: interrupted ? new SyncFailure('Interrupted') : failure,
    });
  }

  const cancel = () => underWay.current?.stop.abort();

  return { run, start: () => void start(), cancel };
}
