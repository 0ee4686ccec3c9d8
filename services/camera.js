import { Camera } from "expo-camera";

export const camera = {
  isAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Shows the system's dialog, where the system is still willing to. */
  ask: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
