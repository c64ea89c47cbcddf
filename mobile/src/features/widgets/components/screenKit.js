import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { lruMemoize } from '@reduxjs/toolkit';
import { StyleSheet, Text, View } from 'react-native';
import Wash from '../../../components/Wash';
import { Colors, Radius } from '../../../theme/theme';
import { lineHeightOf, zoomStyle } from '../layouts/kit';

const createKit = (zoom) => ({
  Frame: ({ label, wash, style, children }) => (
    <View accessible role="img" aria-label={label} style={[styles.frame, zoomStyle(style, zoom)]}>
      {wash && <Wash color={wash} />}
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
