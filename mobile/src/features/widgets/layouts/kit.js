// Each widget is laid out once, from a kit of parts: Frame, Line, Stack, Text, Icon, List and
// ListItem. One kit makes Android's widget views and the other draws inside the app.
import { Fonts } from '../../../theme/theme';

const OUTFIT_LINE_HEIGHT = 1.26;

const type = (fontFamily, fontSize, rest) => ({ fontFamily, fontSize, ...rest });

export const WidgetType = {
  eyebrow: type(Fonts.semiBold, 12, { letterSpacing: 0.8 }),
  title: type(Fonts.semiBold, 16),
  day: type(Fonts.semiBold, 13),
  monogram: type(Fonts.semiBold, 12),
  row: type(Fonts.regular, 14),
  detail: type(Fonts.regular, 13),
  note: type(Fonts.regular, 12),
};

export const lineHeightOf = ({ fontSize }) => fontSize * OUTFIT_LINE_HEIGHT;

/** Takes the rest of a Line. */
export const FILL = { flex: 1, width: 0 };

export const zoomStyle = (style, zoom) =>
  Object.fromEntries(
    Object.entries(style ?? {}).map(([name, value]) => [
      name,
      typeof value === 'number' && name !== 'flex' ? value * zoom : value,
    ]),
  );
