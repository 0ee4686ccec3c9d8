/** Runs extras that the app works without. It never throws or rejects. */
export async function attempt(...jobs) {
  await Promise.allSettled(jobs.map(async (job) => job()));
}
