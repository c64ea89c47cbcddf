import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Colors, Fonts, Radius, Space, TOUCH_TARGET } from '../theme/theme';
import Icon from './Icon';
import { KeepInViewContext } from './layout/useKeepInView';

/** A one-line field that keeps itself above the keyboard. `children` sit at its far end. */
const TextField = ({ label, icon, isBare, editable = true, children, ...props }) => {
  const box = useRef(null);
  const [isFocused, setFocused] = useState(false);
  const keepInView = useContext(KeepInViewContext);

  useEffect(() => {
    if (isFocused) return keepInView?.(box.current);
  }, [isFocused, keepInView, props.value]);

  return (
    <View
      ref={box}
      collapsable={false}
      style={[styles.box, isBare && styles.bare, isFocused && styles.focused]}
    >
      {icon && <Icon name={icon} size={24} color={isBare || isFocused ? 'gold' : 'textMuted'} />}
      <TextInput
        aria-label={label}
        aria-disabled={!editable}
        editable={editable}
        placeholder={label}
        placeholderTextColor={Colors.textMuted}
        cursorColor={Colors.gold}
        keyboardAppearance="dark"
        disableFullscreenUI
        style={[styles.input, !editable && styles.disabled]}
        onFocus={() => setFocused(editable)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingLeft: Space.md - 1,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: Colors.hairline,
    backgroundColor: Colors.control,
  },
  bare: { borderColor: Colors.clear, backgroundColor: Colors.clear },
  focused: { borderColor: Colors.gold },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: Fonts.regular,
    fontSize: 16,
    color: Colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  disabled: { opacity: 0.5 },
});

export default TextField;
