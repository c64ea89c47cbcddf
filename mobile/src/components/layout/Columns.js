import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../theme/theme';
import { usePane } from './Pane';
import { useLayout } from './useLayout';

/** Sets its children side by side when each gets `minWidth`, and otherwise stacks them. */
const Columns = ({ minWidth, children }) => {
  const cells = Children.toArray(children);
  const needed = cells.length * (minWidth * useLayout().fontScale + Space.md) - Space.md;
  const isSideBySide = usePane().contentWidth >= needed;
  if (cells.length === 0) return null;
  return (
    <View style={[styles.columns, isSideBySide && styles.sideBySide]}>
      {cells.map((cell) => (
        <View key={cell.key} style={isSideBySide && styles.cell}>
          {cell}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { gap: Space.md },
  sideBySide: { flexDirection: 'row' },
  cell: { flex: 1 },
});

export default Columns;
