import { Platform, Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/theme';

/** Tells a screen reader that this is the one open in the detail pane. */
export const selectionProps = (isSelected) =>
  isSelected && { 'aria-current': true, accessibilityState: { selected: true } };

/** Every control: thumb-sized, with a role, and dimmed while pressed. */
const Touchable = ({ role = 'button', label, style, disabled, ...props }) => (
  <Pressable
    // VoiceOver has no "tab", and would not announce one as a control.
    role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
