import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../theme/theme';
import Touchable, { selectionProps } from './Touchable';

/** A raised card, which is a control when given `onPress`. */
const Card = ({ isSelected, style, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      {...selectionProps(isSelected)}
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    gap: Space.xs,
    padding: Space.lg,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: Colors.hairline,
    backgroundColor: Colors.card,
    overflow: 'hidden',
  },
  selected: { borderColor: Colors.gold },
});

export default Card;
