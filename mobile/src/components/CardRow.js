import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../theme/theme';
import Touchable, { selectionProps } from './Touchable';

export const placeInCard = (index, count) => ({
  isFirst: index === 0,
  isLast: index === count - 1,
});

/**
 * One row of a card. Rows draw the card between them, so that a long one can be virtualized.
 * `accessory` is a second control beside the row's own.
 */
const CardRow = ({ isFirst, isLast, isSelected, accessory, style, ...props }) => {
  const Main = props.onPress ? Touchable : View;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {isSelected && <View style={styles.marker} />}
      <Main
        {...selectionProps(isSelected)}
        style={[styles.main, accessory && styles.beforeAccessory, style]}
        {...props}
      />
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: Colors.hairline,
    backgroundColor: Colors.card,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: Radius.card, borderTopRightRadius: Radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
  },
  selected: { backgroundColor: Colors.selection },
  divider: {
    position: 'absolute',
    top: 0,
    left: Space.lg,
    right: Space.lg,
    height: StyleSheet.hairlineWidth,
    backgroundColor: Colors.hairline,
  },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: Colors.gold,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.md,
    outlineOffset: -3,
  },
  beforeAccessory: { paddingRight: 0 },
  accessory: { paddingHorizontal: Space.xs },
});

export default CardRow;
