/** Returns a function that runs each async `operation` after the earlier ones have settled. */
export function createOperationQueue() {
  let queueTail = Promise.resolve();

  return function enqueueOperation(operation) {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => {});
    return result;
  };
}
