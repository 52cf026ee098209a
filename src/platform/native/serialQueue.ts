type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task once the previous task has settled. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    // The caller handles the rejection through `result`.
    tail = result.catch(() => undefined);
    return result;
  };
}
