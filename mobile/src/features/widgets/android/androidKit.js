// The library calls these as plain functions: no hooks, fragments or null results.
import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { FlexWidget, ListWidget, TextWidget } from 'react-native-android-widget';
import { Colors, Radius } from '../../../theme/theme';
import { zoomStyle } from '../layouts/kit';

// Android pads text down to the font's lowest glyph. For Outfit that is this much of the font size.
export const FONT_PADDING = 0.12;

const LINE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' };

const opens = (uri, accessibilityLabel) => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel,
});

const ground = (wash) =>
  wash
    ? { backgroundGradient: { from: wash, to: Colors.card, orientation: 'TL_BR' } }
    : { backgroundColor: Colors.card };

/**
 * Tap targets made in one millisecond cancel each other, so the Frame is a widget's only one. A
 * ListItem's tap takes another route.
 */
export const createAndroidKit = (zoom) => ({
  Frame: ({ link, label, wash, style, children }) => (
    <FlexWidget
      {...opens(link, label)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: Radius.ticket,
        ...ground(wash),
        ...zoomStyle(style, zoom),
      }}
    >
      {children}
    </FlexWidget>
  ),
  Line: ({ children }) => <FlexWidget style={LINE}>{children}</FlexWidget>,
  Stack: ({ style, children }) => (
    <FlexWidget style={zoomStyle(style, zoom)}>{children}</FlexWidget>
  ),
  Text: ({ text, type, color, lines = 1 }) => (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={zoomStyle({ ...type, color, marginBottom: -FONT_PADDING * type.fontSize }, zoom)}
    />
  ),
  Icon: ({ name, size, color }) => (
    <TextWidget
      text={String.fromCodePoint(GLYPHS[name])}
      allowFontScaling={false}
      style={{ fontFamily: 'MaterialDesignIcons', fontSize: size * zoom, color }}
    />
  ),
  List: ListWidget,
  ListItem: ({ link, label, height, children }) => (
    <FlexWidget {...opens(link, label)} style={{ ...LINE, height: Math.floor(height * zoom) }}>
      {children}
    </FlexWidget>
  ),
});
