import { ScrollView, StyleSheet } from 'react-native';
import { Space } from '../../theme/theme';
import { usePane } from './Pane';

/** A line that scrolls sideways, running out through the pane's margins. */
const Strip = ({ gap = Space.sm, children }) => {
  const { margin } = usePane();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -margin }]}
      contentContainerStyle={{ gap, paddingHorizontal: margin }}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
});

export default Strip;
