import { capturePng as capture } from "../../services/capture.js";

/** A browser's capture copies the whole page first, and warns of each WebGL canvas that it meets. */
export function capturePng(view, pixels) {
  for (const canvas of document.querySelectorAll("canvas")) canvas.dataset.html2canvasIgnore = "";
  return capture(view, pixels);
}

const offered = [];

/** Sharing is downloading. */
export const sharing = {
  async share({ name, content, encoding, mimeType }) {
    const bytes =
      encoding === "base64" ? await (await fetch(`data:;base64,${content}`)).blob() : content;
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    offered.push(href);
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },

  clear: async () => offered.splice(0).forEach(URL.revokeObjectURL),
};
