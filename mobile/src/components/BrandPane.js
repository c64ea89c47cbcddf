import { StyleSheet, View } from 'react-native';
import BrandMark from './BrandMark';

/** Holds the window, or a detail pane, until there is something to show in it. */
const BrandPane = () => (
  <View accessible role="img" aria-label="FirstFans" style={styles.pane}>
    <BrandMark size={120} />
  </View>
);

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default BrandPane;
