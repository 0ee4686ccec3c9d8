import { fileSystemModule } from "./native/fileSystem.js";
import { launchOn } from "./native/platform.js";

let File;
let shareAsync;

beforeEach(() => {
  shareAsync = jest.fn(async () => {});
  launchOn("android", { FileSystem: fileSystemModule(), ExpoSharing: { shareAsync } });
  ({ File } = require("expo-file-system"));
});

function cached(path) {
  const file = new File(`file:///mock/cache/${path}`);
  file.create({ intermediates: true });
  file.write(path);
  return file.uri;
}

const exists = (uri) => new File(uri).exists;

describe("photoFiles", () => {
  test("moves a picture into the documents folder, lists it by name and removes it", async () => {
    const { photoFiles } = require("../../services/photoFiles.js");
    expect(await photoFiles.list()).toEqual({});
    const source = cached("ImageManipulator/1.jpg");
    await photoFiles.keep("a.jpg", source);

    const kept = "file:///mock/document/photos/a.jpg";
    expect(await photoFiles.list()).toEqual({ "a.jpg": kept });
    expect([await new File(kept).text(), exists(source)]).toEqual([
      "ImageManipulator/1.jpg",
      false,
    ]);
    await expect(photoFiles.keep("b.jpg", source)).rejects.toThrow("does not exist");

    await photoFiles.remove("a.jpg");
    await photoFiles.remove("a.jpg");
    expect(await photoFiles.list()).toEqual({});
  });

  test("clears both libraries' copies, and nothing else in the cache", async () => {
    const { photoFiles } = require("../../services/photoFiles.js");
    await photoFiles.clearPicked();
    const uris = ["ImagePicker/1.heic", "ImageManipulator/1.jpg", "exports/1.csv"].map(cached);
    await photoFiles.clearPicked();
    expect(uris.map(exists)).toEqual([false, false, true]);
  });
});

describe("sharing", () => {
  test("offers a UTF-8 file, in place of an earlier one of that name, until cleared", async () => {
    const { sharing } = require("../../services/sharing.js");
    const csv = { name: "a.csv", encoding: "utf8", mimeType: "text/csv" };
    await sharing.clear();
    await sharing.share({ ...csv, content: "a longer text" });
    await sharing.share({ ...csv, content: "ë" });

    const uri = "file:///mock/cache/exports/a.csv";
    expect(shareAsync).toHaveBeenLastCalledWith(uri, {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
    expect([...(await new File(uri).bytes())]).toEqual([0xc3, 0xab]);
    await sharing.clear();
    expect(exists(uri)).toBe(false);
  });

  test("decodes a card, and passes a refusal on", async () => {
    const { sharing } = require("../../services/sharing.js");
    shareAsync.mockRejectedValue(new Error("Another share request is being processed now"));
    const card = { name: "a.png", content: "iVBORw==", encoding: "base64", mimeType: "image/png" };
    await expect(sharing.share(card)).rejects.toThrow("Another share request");
    const [[uri, options]] = shareAsync.mock.calls;
    expect(options).toEqual({ mimeType: "image/png", UTI: "public.png" });
    expect([...(await new File(uri).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });
});
