import { useEffect, useId, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import { selectToast } from "../../store/selectors.js";
import { toastChanged } from "../../store/slices/app.js";
import { column, makeStyles, radius, row, spacing } from "../../theme/index.js";
import { useServices } from "../ServicesContext.js";
import IconDisc from "./IconDisc.js";
import Text from "./Text.js";

const SHOWN_MS = 3500;
const DISCS = {
  success: { name: "checkmark", tint: "mint" },
  info: { name: "information", tint: "sky" },
  error: { name: "alert", tint: "rose" },
};

// A sheet is a window above the app, so it has a Toast of its own, and the newest one speaks.
let hosts = [];
const listeners = new Set();

function setHosts(next) {
  hosts = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function useIsTopmost() {
  const id = useId();
  useEffect(() => {
    setHosts([...hosts, id]);
    return () => setHosts(hosts.filter((host) => host !== id));
  }, [id]);
  return useSyncExternalStore(subscribe, () => hosts.at(-1) === id);
}

function Message({ toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { accessibility } = useServices();
  const message = t(`toasts.${toast.key}`, toast.values);

  useEffect(() => {
    accessibility.announce(message);
    const timeout = setTimeout(() => dispatch(toastChanged(null)), SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [accessibility, dispatch, message, toast]);

  return (
    <View role="alert" style={styles.toast}>
      <IconDisc {...DISCS[toast.tone]} size={36} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

export default function Toast() {
  const styles = useStyles();
  const toast = useSelector(selectToast);
  const top = useSafeAreaInsets().top + spacing.md;
  if (!useIsTopmost() || !toast) return null;
  return (
    <View style={[styles.lane, { top }]}>
      <View style={column}>
        <Message toast={toast} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  lane: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  toast: {
    ...row,
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    boxShadow: palette.floatingShadow,
  },
  message: { flex: 1 },
}));
