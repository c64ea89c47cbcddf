import { StyleSheet } from 'react-native';
import { Space } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TextButton = ({ title, icon, variant = 'strong', style, ...props }) => (
  <Touchable style={[styles.button, style]} {...props}>
    <AppText variant={variant} color="gold" style={styles.title}>
      {title}
    </AppText>
    {icon && <Icon name={icon} size={16} color="gold" />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.xs,
    maxWidth: '100%',
  },
  title: { flexShrink: 1 },
});

export default TextButton;
