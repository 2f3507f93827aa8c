type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
