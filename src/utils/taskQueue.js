/** Returns `runTask(task)`, which starts each async task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
