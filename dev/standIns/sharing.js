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
