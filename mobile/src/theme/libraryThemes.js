import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { Colors, Fonts } from './theme';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: Fonts.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: Colors.gold,
    onPrimary: Colors.onGold,
    background: Colors.ground,
    surface: Colors.card,
    surfaceVariant: Colors.floating,
    onSurface: Colors.text,
    outlineVariant: Colors.hairline,
    error: Colors.danger,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: Colors.gold,
    background: Colors.ground,
    card: Colors.bar,
    text: Colors.text,
    border: Colors.hairline,
    notification: Colors.gold,
  },
};
