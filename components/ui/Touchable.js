import { Pressable, StyleSheet } from "react-native";

/** Anything that can be pressed. It dips under the finger. */
export default function Touchable({ role = "button", label, disabled, style, onPress, ...props }) {
  // Pressable answers Space only for buttons, and keyboards expect it of every choice too.
  function pressOnSpace(event) {
    if (event.nativeEvent.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.82, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
