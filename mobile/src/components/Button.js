import { StyleSheet } from 'react-native';
import { Colors, Radius, Space } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Button = ({ title, icon, isPrimary, style, ...props }) => (
  <Touchable style={[styles.pill, isPrimary && styles.primary, style]} {...props}>
    {icon && <Icon name={icon} size={18} color={isPrimary ? 'onGold' : 'gold'} />}
    <AppText variant="strong" color={isPrimary ? 'onGold' : 'text'} style={styles.title}>
      {title}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    maxWidth: '100%',
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.outline,
    backgroundColor: Colors.control,
  },
  primary: { borderColor: Colors.gold, backgroundColor: Colors.gold },
  title: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
