import { useEffect, useState } from 'react';

const POLL_MS = 1_000;
/** Fires after each action, so that whatever is polled shows its effect at once. */
const actions = new EventTarget();

const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

/** `path` is under /sandbox. A refusal is thrown with its message. */
async function callSandbox<Reply>(
  method: string,
  path: string,
  body?: object,
): Promise<Reply> {
  const reply = await fetch(`/sandbox${path}`, {
    method,
    headers: body && { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => {
    throw new Error(
      'The demo is not running. Start it again, and this page carries on.',
    );
  });
  const answer = await reply.json();
  if (!reply.ok) throw new Error(answer.message);
  return answer;
}

/** The latest reply for `path`, kept while later calls fail. */
export function usePolled<Reply>(path: string) {
  const [state, setState] = useState<{ data?: Reply; problem?: string }>({});
  useEffect(() => {
    let newest = 0;
    let timer: number | undefined;
    async function poll() {
      const mine = ++newest;
      clearTimeout(timer);
      const result = await callSandbox<Reply>('GET', path).then(
        data => ({ data, problem: undefined }),
        error => ({ problem: messageOf(error) }),
      );
      if (mine !== newest) return;
      setState(held => ({ ...held, ...result }));
      timer = window.setTimeout(poll, POLL_MS);
    }
    poll();
    actions.addEventListener('done', poll);
    return () => {
      newest++;
      clearTimeout(timer);
      actions.removeEventListener('done', poll);
    };
  }, [path]);
  return state;
}

/** `act` calls the sandbox and gives its reply; if that fails, it gives nothing and sets `problem`. */
export function useSandboxAction() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  async function act<Reply>(method: string, path: string, body: object) {
    setBusy(true);
    setProblem(undefined);
    try {
      return await callSandbox<Reply>(method, path, body);
    } catch (error) {
      setProblem(messageOf(error));
      return undefined;
    } finally {
      setBusy(false);
      actions.dispatchEvent(new Event('done'));
    }
  }
  return { act, busy, problem };
}
