import { readFile } from "node:fs/promises";

/** The file that `action` offers to share. */
export async function sharedBy(page, action) {
  const [download] = await Promise.all([page.waitForEvent("download"), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
