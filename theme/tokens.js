export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { sm: 10, md: 14, lg: 20, xl: 28, full: 999 };

export const TARGET = 48;
export const TAB_BAR_HEIGHT = 64;
export const CONTENT_WIDTH = 560;

/** The centred column that a screen's content stands in. */
export const column = {
  width: "100%",
  maxWidth: CONTENT_WIDTH + spacing.gutter * 2,
  alignSelf: "center",
  paddingHorizontal: spacing.gutter,
};

export const row = { flexDirection: "row", alignItems: "center" };
export const centred = { alignItems: "center", justifyContent: "center" };
export const cover = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 };
export const unoutlined = { outlineWidth: 0, outlineStyle: "solid" };
