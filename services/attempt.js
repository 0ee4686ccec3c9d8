/** Runs an extra that the app works without. Resolves with its result, or undefined if it fails. */
export async function attempt(job) {
  try {
    return await job();
  } catch {
    return undefined;
  }
}
