import { volume } from "../../../kit/shapes.js";

export const SNOW = volume("#FFFFFF", "#E6D8F2");
export const RED = volume("#FF736E", "#E54560");
export const GOLD = volume("#FFEA8A", "#F5A92E");
export const TEAL = volume("#4FDAC6", "#179C9F");
export const LAMPLIGHT = "#FFE48A";
