import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import CardRow from '../../../components/CardRow';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Pop from '../../../components/Pop';

const ChecklistRow = ({ item: { text, hint, done }, isFirst, onToggle, onMore }) => (
  <CardRow
    isFirst={isFirst}
    role="checkbox"
    label={text}
    accessibilityHint={hint}
    aria-checked={done}
    accessory={
      <IconButton isBare icon="dots-horizontal" label={`Edit or delete ${text}`} onPress={onMore} />
    }
    onPress={onToggle}
  >
    <Pop when={done}>
      <Icon
        name={done ? 'check-circle' : 'circle-outline'}
        size={24}
        color={done ? 'gold' : 'textMuted'}
      />
    </Pop>
    <View style={styles.words}>
      <AppText color={done ? 'textMuted' : 'text'} style={done && styles.done}>
        {text}
      </AppText>
      {hint && (
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {hint}
        </AppText>
      )}
    </View>
  </CardRow>
);

const styles = StyleSheet.create({
  words: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});

export default ChecklistRow;
