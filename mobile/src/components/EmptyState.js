import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Space } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import { useLayout } from './layout/useLayout';

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
const EmptyState = ({ icon, title, message, children }) => (
  <View style={[styles.state, useLayout().isShort && styles.short]}>
    <View style={styles.disc}>
      <Icon name={icon} size={34} color="gold" />
    </View>
    <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
      {title}
    </AppText>
    <AppText color="textMuted" style={styles.text}>
      {message}
    </AppText>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    paddingVertical: Space.xxxl,
  },
  short: { paddingVertical: Space.sm },
  disc: {
    marginBottom: Space.sm,
    padding: Space.xl,
    borderRadius: Radius.pill,
    backgroundColor: Colors.selection,
  },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
  actions: { gap: Space.sm, maxWidth: '100%', marginTop: Space.sm },
});

export default EmptyState;
