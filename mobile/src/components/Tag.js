import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

const FILLS = {
  gold: Colors.goldTint,
  warning: Colors.warningTint,
  danger: Colors.dangerTint,
  textSoft: Colors.floating,
  onGold: Colors.gold,
};

const Tag = ({ text, icon, color = 'gold' }) => (
  <View style={[styles.tag, { backgroundColor: FILLS[color] }]}>
    {icon && <Icon name={icon} size={14} color={color} />}
    <AppText variant="tag" color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
    maxWidth: '100%',
    paddingHorizontal: Space.sm + Space.xxs,
    paddingVertical: Space.xs,
    borderRadius: Radius.control,
  },
  text: { flexShrink: 1 },
});

export default Tag;
