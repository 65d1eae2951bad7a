/** Never runs `work` twice at once. Calls that come during a run share the one that follows it. */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  function run(): Promise<void> {
    isRunWaiting = false;
    return work();
  }

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(run, run);
    }
    return lastRun;
  };
}

/** Like `coalesce`, with each key taking its own turns. */
export function coalesceByKey(
  work: (key: string) => Promise<void>,
): (key: string) => Promise<void> {
  const runners = new Map<string, () => Promise<void>>();
  return (key) => {
    const runner = runners.get(key) ?? coalesce(() => work(key));
    runners.set(key, runner);
    return runner();
  };
}
