import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

/**
 * The address of the preview: PREVIEW_URL, or else the exported build, served on a free port for as
 * long as this process lasts.
 */
export async function servePreview() {
  if (process.env.PREVIEW_URL) return process.env.PREVIEW_URL;
  const server = createServer(sirv("dev/dist", { single: true, maxAge: 3600 }));
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}
