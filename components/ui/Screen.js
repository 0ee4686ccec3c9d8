import { LinearGradient } from "expo-linear-gradient";
import { FlatList, KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { column, makeStyles, spacing, TAB_BAR_HEIGHT, usePalette } from "../../theme/index.js";
import SkyBackdrop from "./SkyBackdrop.js";
import useLayout, { SIDE_WIDTH } from "./useLayout.js";

/** How far above the bottom edge a footer or the tab bar sits. */
export const useBottomGap = () => Math.max(useSafeAreaInsets().bottom, spacing.md);

/**
 * A page: a fixed `header`, content that scrolls, and a `footer` that stays above the keyboard, or
 * beside the content on a phone that lies on its side. With `list` (FlatList's props), the children
 * head a virtualised list. A `readOnly` page has no control among its content, so the content takes
 * the focus, for a keyboard to scroll it.
 */
export default function Screen({ header, footer, list, inTabs, readOnly, children }) {
  const styles = useStyles();
  const { page } = usePalette();
  const insets = useSafeAreaInsets();
  const { sideways, contentWidth } = useLayout();
  const clearance = useBottomGap() + (inTabs ? TAB_BAR_HEIGHT + spacing.md : 0);
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const narrowed = { maxWidth: contentWidth + spacing.gutter * 2 };
  const content = <View style={styles.content}>{children}</View>;
  const scrolling = {
    tabIndex: readOnly ? 0 : undefined,
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: [
      styles.scrolled,
      narrowed,
      { paddingBottom: spacing.xl + (footer && !sideways ? 0 : clearance) },
    ],
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, safeArea, sideways && styles.beside]}
    >
      <SkyBackdrop />
      <View style={styles.main}>
        {header && <View style={[styles.header, narrowed]}>{header}</View>}
        {list ? (
          <FlatList {...scrolling} {...list} ListHeaderComponent={content} />
        ) : (
          <ScrollView {...scrolling}>{content}</ScrollView>
        )}
      </View>
      {footer && (
        <View style={sideways && styles.side}>
          {!sideways && <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />}
          <View style={[styles.footer, !sideways && column, { paddingBottom: clearance }]}>
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  beside: { flexDirection: "row" },
  main: { flex: 1 },
  side: { width: SIDE_WIDTH, justifyContent: "flex-end", paddingRight: spacing.gutter },
  header: { ...column, paddingTop: spacing.md, paddingBottom: spacing.xs },
  scrolled: { ...column, flexGrow: 1, paddingTop: spacing.lg },
  content: { flexGrow: 1, gap: spacing.lg },
  fade: {
    position: "absolute",
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: "none",
  },
  footer: { gap: spacing.xs, paddingTop: spacing.xs },
}));
