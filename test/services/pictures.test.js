import { launchOn } from "./native/platform.js";

describe("photoPicker", () => {
  /** A picture's URI is its size. As natively, a bad one fails only when it is rendered. */
  function launch(result) {
    const open = new Set();
    const held = (object) => {
      open.add(object);
      return Object.assign(object, { release: () => open.delete(object) });
    };

    function manipulate(uri) {
      let size = uri.split("x").map(Number);
      return held({
        resize({ width, height }) {
          const ratio = size[0] / size[1];
          size = [width ?? height * ratio, height ?? width / ratio].map(Math.round);
        },
        async renderAsync() {
          if (!size.every(Boolean)) throw new Error("Could not load the image");
          return held({
            saveAsync: async ({ format }) => ({ uri: `${size.join("x")}.${format}` }),
          });
        },
      });
    }

    const launchImageLibraryAsync = jest.fn(async () => result);
    launchOn("ios", {
      ExponentImagePicker: { launchImageLibraryAsync },
      ExpoImageManipulator: { manipulate },
    });
    return { open, launchImageLibraryAsync, ...require("../../services/photoPicker.js") };
  }

  test("asks for so many pictures, and for no permission", async () => {
    const assets = [{ uri: "800x600", width: 800, height: 600 }];
    const { photoPicker, launchImageLibraryAsync } = launch({ canceled: false, assets });
    expect(await photoPicker.pick(5)).toEqual(assets);
    expect(launchImageLibraryAsync.mock.calls).toMatchObject([
      [{ mediaTypes: ["images"], allowsMultipleSelection: true, selectionLimit: 5 }],
    ]);
  });

  test("gives nothing when cancelled", async () => {
    expect(await launch({ canceled: true, assets: null }).photoPicker.pick(5)).toEqual([]);
  });

  test.each([
    ["4032x3024", 4032, 3024, "1280x960.jpeg"],
    ["3024x4032", 3024, 4032, "960x1280.jpeg"],
    ["800x600", 800, 600, "800x600.jpeg"],
    ["4032x3024", 0, 0, "1280x960.jpeg"],
    ["4032x3024", -1, -1, "1280x960.jpeg"],
  ])("%s, reported as %d by %d, becomes %s", async (uri, width, height, shrunk) => {
    const { photoPicker, open } = launch();
    expect([await photoPicker.shrink({ uri, width, height }), open.size]).toEqual([shrunk, 0]);
  });

  test("an unreadable file rejects, and its memory is freed", async () => {
    const { photoPicker, open } = launch();
    const picked = { uri: "notes", width: 0, height: 0 };
    await expect(photoPicker.shrink(picked)).rejects.toThrow("Could not load");
    expect(open.size).toBe(0);
  });
});

// RNViewShot.mm multiplies a size by the screen's scale, and ViewShot.java takes it as pixels.
test.each([
  ["ios", ({ width = 360 }) => width * 3, { useRenderInContext: true }],
  ["android", ({ width = 1079 }) => width, { height: 1080 }],
])("a card is captured 1080 pixels wide on %s", async (platform, pixelsFor, particulars) => {
  launchOn(platform);
  const captureRef = jest.fn(async () => "iVBORw==");
  require("react-native").NativeModules.RNViewShot.captureRef = captureRef;
  expect(await require("../../services/capture.js").capturePng(7, 1080)).toBe("iVBORw==");
  const [[view, options]] = captureRef.mock.calls;
  expect([view, pixelsFor(options)]).toEqual([7, 1080]);
  expect(options).toMatchObject({ format: "png", result: "base64", ...particulars });
});
