import JustUsLayer from "./JustUsLayer.js";
import MirrorLayer from "./MirrorLayer.js";
import NameLayer, { selectNameInputs } from "./NameLayer.js";
import PhotosLayer, { selectPhotoInputs } from "./PhotosLayer.js";

/** The native views that go with a scene's canvas, and what it needs from the store, by scene id. */
export const SCENE_LAYERS = {
  name: { Layer: NameLayer, selectInputs: selectNameInputs },
  photos: { Layer: PhotosLayer, selectInputs: selectPhotoInputs },
  "just-us": { Layer: JustUsLayer },
  mirror: { Layer: MirrorLayer },
};
