import { photoPicker as phonePicker } from "../../services/photoPicker.js";

const folder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle("photos", { create: true });

const urls = new Map();

/** Photos in the browser's private file system, where they outlast a reload. */
export const photoFiles = {
  async list() {
    const found = {};
    for (const [name, handle] of await Array.fromAsync((await folder()).entries())) {
      if (!urls.has(name)) urls.set(name, URL.createObjectURL(await handle.getFile()));
      found[name] = urls.get(name);
    }
    return found;
  },

  async keep(name, sourceUri) {
    const { body } = await fetch(sourceUri);
    const file = await (await folder()).getFileHandle(name, { create: true });
    await body.pipeTo(await file.createWritable());
  },

  async remove(name) {
    await (await folder()).removeEntry(name);
    URL.revokeObjectURL(urls.get(name));
    urls.delete(name);
  },

  clearPicked: async () => picked.splice(0).forEach(URL.revokeObjectURL),
};

const picked = [];

async function describe(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  picked.push(image.src);
  await new Promise((resolve) => (image.onload = image.onerror = resolve));
  return { uri: image.src, width: image.naturalWidth, height: image.naturalHeight };
}

/** expo-image-picker's browser version drops a whole selection for one file that is no picture. */
export const photoPicker = {
  ...phonePicker,
  async pick() {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      multiple: true,
    });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    return Promise.all([...input.files].map(describe));
  },
};
