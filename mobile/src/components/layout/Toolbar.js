import { StyleSheet, View } from 'react-native';
import { Space } from '../../theme/theme';
import { usePane } from './Pane';

/** Fields and filters that stay put above a scrolling body. */
const Toolbar = ({ children }) => (
  <View style={[styles.toolbar, { paddingHorizontal: usePane().margin }]}>{children}</View>
);

const styles = StyleSheet.create({
  toolbar: { gap: Space.sm, paddingBottom: Space.sm },
});

export default Toolbar;
