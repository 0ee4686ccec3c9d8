import { useTranslation } from "react-i18next";
import { Modal, ScrollView, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  column,
  cover,
  makeStyles,
  radius,
  row,
  spacing,
  TARGET,
  unoutlined,
} from "../../theme/index.js";
import IconButton from "./IconButton.js";
import { useBottomGap } from "./Screen.js";
import Text from "./Text.js";
import Toast from "./Toast.js";

const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];
const TALLEST = 660;
const RISE = { duration: 260 };

function Backing({ style }) {
  return <View style={[style, useStyles().backing]} />;
}

function Grabber() {
  return <View style={useStyles().grabber} />;
}

/**
 * The one sheet, open for as long as it is mounted. It stands in a Modal, which takes the focus and
 * gives it back. Without `onClose`, only its own buttons dismiss it.
 */
export default function Sheet({ title, lead, footer, onClose, onActivity, children }) {
  // An import would load the library, and Reanimated with it, at launch.
  const { default: BottomSheet, BottomSheetView } = require("@gorhom/bottom-sheet");
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomGap() + spacing.xs;
  const room = useWindowDimensions().height - useSafeAreaInsets().top - 40;
  const maxHeight = Math.min(room, TALLEST);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => onClose?.()}
    >
      <GestureHandlerRootView style={styles.root}>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View tabIndex={-1} style={styles.lane}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={RISE}
            backgroundComponent={Backing}
            handleComponent={Grabber}
            enableContentPanningGesture={false}
            enablePanDownToClose={Boolean(onClose)}
            onClose={onClose}
          >
            <BottomSheetView>
              <View
                style={{ maxHeight, paddingBottom }}
                onFocus={onActivity}
                onAccessibilityEscape={onClose}
              >
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <Text variant="title" level={2} largestScale={1.25}>
                      {title}
                    </Text>
                    {lead && <Text tone="muted">{lead}</Text>}
                  </View>
                  {onClose && (
                    <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                  )}
                </View>
                <ScrollView
                  tabIndex={0}
                  contentContainerStyle={styles.content}
                  onScroll={onActivity}
                  scrollEventThrottle={250}
                >
                  {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
        <Toast />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles((palette) => ({
  root: { flex: 1 },
  backdrop: { ...cover, backgroundColor: "rgba(8, 14, 32, 0.5)" },
  // The focus starts here, since the sheet itself is still below the screen's edge.
  lane: { ...column, ...unoutlined, flex: 1, paddingHorizontal: 0, pointerEvents: "box-none" },
  backing: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.card,
  },
  grabber: {
    alignSelf: "center",
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.full,
    backgroundColor: palette.soft,
  },
  header: { ...row, minHeight: TARGET, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
