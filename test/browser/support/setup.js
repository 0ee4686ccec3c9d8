import { servePreview } from "../../../scripts/preview/serve.js";

export default async function setup() {
  process.env.PREVIEW_URL = await servePreview();
}
