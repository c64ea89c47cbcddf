import { StyleSheet, Text } from 'react-native';
import { Colors, TextStyles } from '../theme/theme';

/** `variant` names one of the theme's TextStyles and `color` one of its Colors. */
const AppText = ({ variant = 'body', color = 'text', style, ...props }) => (
  <Text style={[styles.text, variants[variant], colors[color], style]} {...props} />
);

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});

const variants = StyleSheet.create(TextStyles);

const colors = StyleSheet.create(
  Object.fromEntries(Object.entries(Colors).map(([name, color]) => [name, { color }])),
);

export default AppText;
