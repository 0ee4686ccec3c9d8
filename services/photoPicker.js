import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

const LONGEST_SIDE = 1280;

export const photoPicker = {
  /** The system's picker, which needs no permission. It may return more than `limit`. */
  async pick(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return assets ?? [];
  },

  /** The URI of a small JPEG drawn afresh from the picture, so that none of its metadata is in it. */
  async shrink({ uri, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    let image = null;
    try {
      // The picker gives 0 for a size that it could not read.
      const fits = width > 0 && Math.max(width, height) <= LONGEST_SIDE;
      if (!fits)
        context.resize(width >= height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
      image = await context.renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
    } finally {
      image?.release();
      context.release();
    }
  },
};
