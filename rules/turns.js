/**
 * Returns a function that runs asynchronous jobs one after another, whether or not they fail. A job
 * with none ahead of it starts at once.
 */
export function createTurns() {
  let last = null;
  return async (job) => {
    const ahead = last;
    let finish;
    const turn = (last = new Promise((resolve) => (finish = resolve)));
    if (ahead !== null) await ahead;
    try {
      return await job();
    } finally {
      if (last === turn) last = null;
      finish();
    }
  };
}
