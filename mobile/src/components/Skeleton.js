import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { Colors, Radius, Space } from '../theme/theme';
import { useGrid, usePane } from './layout/Pane';

const bone = (width, height, borderRadius) => ({ width, height, borderRadius });

/** Each part is a line of bones, sized like the content that takes its place. */
const PARTS = {
  ticket: ({ width }) => [bone(width, 196, Radius.ticket)],
  countdown: ({ width }) => [bone(width, 258, Radius.ticket)],
  panes: ({ width }) => Array(2).fill(bone((width - Space.md) / 2, 258, Radius.ticket)),
  banner: ({ width }) => [bone(width, 96, Radius.ticket)],
  controls: ({ width }) => [bone(width, 44, Radius.ticket)],
  heading: () => [bone(132, 28, Space.sm)],
  row: ({ width }) => [bone(40, 40, 20), bone(width - 40 - Space.md, 40, Space.md)],
  tiles: ({ columns, itemWidth }) => Array(columns).fill(bone(itemWidth, 196, Radius.card)),
};

export const ROWS = Array(5).fill('row');

const Skeleton = ({ parts }) => {
  const { Shimmer } = useServices();
  const room = { width: usePane().contentWidth, ...useGrid() };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Shimmer>
        <View style={styles.lines}>
          {parts.map((part, line) => (
            <View key={line} style={styles.line}>
              {PARTS[part](room).map((shape, index) => (
                <View key={index} style={{ ...shape, backgroundColor: Colors.control }} />
              ))}
            </View>
          ))}
        </View>
      </Shimmer>
    </View>
  );
};

const styles = StyleSheet.create({
  skeleton: { flex: 1, alignSelf: 'center', overflow: 'hidden' },
  lines: { gap: Space.md },
  line: { flexDirection: 'row', gap: Space.md },
});

export default Skeleton;
