/** Gives a function that runs its calls one at a time, in order. A failure holds up no later call. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(call: () => Promise<Result>) => {
    const result = last.then(call, call);
    last = result;
    return result;
  };
}
