import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { lruMemoize } from '@reduxjs/toolkit';
import { useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Colors, Radius } from '../../../theme/theme';
import { lineHeightOf, zoomStyle } from '../layouts/kit';

const Wash = ({ color }) => {
  const id = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset={0} stopColor={color} />
          <Stop offset={1} stopColor={Colors.card} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
};

const createKit = (zoom) => ({
  Frame: ({ label, wash, style, children }) => (
    <View accessible role="img" aria-label={label} style={[styles.frame, zoomStyle(style, zoom)]}>
      <View style={StyleSheet.absoluteFill}>{wash && <Wash color={wash} />}</View>
      {children}
    </View>
  ),
  Line: ({ children }) => <View style={styles.line}>{children}</View>,
  Stack: ({ style, children }) => <View style={zoomStyle(style, zoom)}>{children}</View>,
  Text: ({ text, type, color, lines = 1 }) => (
    <Text
      numberOfLines={lines}
      allowFontScaling={false}
      style={zoomStyle({ ...type, color, lineHeight: lineHeightOf(type) }, zoom)}
    >
      {text}
    </Text>
  ),
  Icon: ({ size, ...props }) => <MaterialDesignIcons {...props} size={size * zoom} />,
  List: View,
  ListItem: ({ height, children }) => (
    <View style={[styles.line, { height: height * zoom }]}>{children}</View>
  ),
});

/** Remembered, so that React sees the same components on each render of the two widgets. */
export const createScreenKit = lruMemoize(createKit, { maxSize: 2 });

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: Radius.ticket, backgroundColor: Colors.card, overflow: 'hidden' },
  line: { flexDirection: 'row', alignItems: 'center' },
});
