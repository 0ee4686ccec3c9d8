import sharp from "sharp";

/** A JPEG of a smiling sun, as a file for Playwright's file chooser. `finish` can add metadata. */
export async function picture(name, width, height, colour = "#7FB7F5", finish = (image) => image) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${(400 * width) / height}" height="400" viewBox="-50 -50 100 100">
    <circle r="36" fill="#FFD46B"/>
    <path d="M-13-9v3M13-9v3M-14 9q14 16 28 0" fill="none" stroke="#12284F" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
  const small = await sharp(Buffer.from(drawing)).flatten({ background: colour }).png().toBuffer();
  const buffer = await finish(sharp(small).resize(width, height).jpeg()).toBuffer();
  return { name, mimeType: "image/jpeg", buffer };
}
