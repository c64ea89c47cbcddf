import { StyleSheet, View } from 'react-native';
import { Space } from '../theme/theme';
import AppText from './AppText';

/** A heading within a screen, with a quiet `aside` or other `children` at its far end. */
const SectionTitle = ({ title, aside, style, children }) => (
  <View style={[styles.line, style]}>
    <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
      {title}
    </AppText>
    {aside ? (
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {aside}
      </AppText>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Space.md,
    rowGap: Space.xs,
    marginTop: Space.xs,
  },
  text: { flexShrink: 1 },
});

export default SectionTitle;
