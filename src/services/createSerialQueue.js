/** Returns a function that runs async tasks one at a time, in call order. A failed task blocks no other. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
