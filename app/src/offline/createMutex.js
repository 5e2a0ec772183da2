/** Returns a function that runs the tasks given to it one after another. */
export function createMutex() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(() => task());
    last = result.catch(() => {}); // The caller gets the failure; the next task only needs its turn.
    return result;
  };
}
