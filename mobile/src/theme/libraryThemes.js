import { DarkTheme } from '@react-navigation/native';
import { DefaultTheme } from 'react-native-paper';
import { Colors } from './theme';

// Importing Paper's dark theme would put the whole library in the bundle.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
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
