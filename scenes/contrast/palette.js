// Newborns see little but strong contrast, and red before any other colour.
export const BLACK = "#0B0B0F";
export const WHITE = "#FFFFFF";
export const RED = "#E5202E";
