import { StyleSheet, View } from 'react-native';
import { Space } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';

const Note = ({ text, icon = 'information-outline', color = 'textMuted', style, ...props }) => (
  <View style={[styles.note, style]} {...props}>
    <Icon name={icon} size={16} color={color} />
    <AppText variant="caption" color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  text: { flex: 1 },
});

export default Note;
