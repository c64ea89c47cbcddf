import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A filter that is on or off. Its role is 'checkbox', or 'radio' when it is one of a set. */
const Chip = ({ title, icon, isOn, role = 'checkbox', ...props }) => (
  <Touchable role={role} aria-checked={isOn} style={styles.target} {...props}>
    <View style={[styles.chip, isOn && styles.on]}>
      {icon && <Icon name={icon} size={16} color={isOn ? 'gold' : 'textMuted'} />}
      <AppText variant="strong" color={isOn ? 'gold' : 'textSoft'}>
        {title}
      </AppText>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: Radius.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs + Space.xxs,
    minHeight: 36,
    paddingHorizontal: Space.md,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.hairline,
    backgroundColor: Colors.control,
  },
  on: { borderColor: Colors.gold, backgroundColor: Colors.selection },
});

export default Chip;
