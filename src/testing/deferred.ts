/** A promise that the test resolves, for holding a response back. */
export function createDeferred<Value = undefined>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
