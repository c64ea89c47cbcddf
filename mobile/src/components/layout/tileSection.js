import { StyleSheet, View } from 'react-native';
import { Space } from '../../theme/theme';
import { chunk } from '../../utils/lists';

/** A PageList section that sets items, each with an id, in the columns that useGrid gives. */
export const tileSection = (items, { columns, itemWidth }, renderTile) => ({
  key: 'tiles',
  data: chunk(items, columns),
  renderRow: (row, { isLast }) => (
    <View style={[styles.row, !isLast && styles.aboveAnother]}>
      {row.map((item) => (
        <View key={item.id} style={{ width: itemWidth }}>
          {renderTile(item)}
        </View>
      ))}
    </View>
  ),
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: Space.md },
  aboveAnother: { paddingBottom: Space.md },
});
