import { StyleSheet, View } from 'react-native';
import { Space } from '../../theme/theme';

/** A line of tags or buttons that breaks when it runs out of room. */
const Wrap = ({ style, children }) => <View style={[styles.wrap, style]}>{children}</View>;

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: Space.sm },
});

export default Wrap;
