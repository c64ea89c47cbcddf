import { ScrollView, StyleSheet } from 'react-native';
import { Space } from '../theme/theme';
import Button from './Button';
import EmptyState from './EmptyState';

/** A whole-screen failure. It needs neither the catalog nor the fan's state to draw. */
const Trouble = ({ title, message, onRetry, onLeave }) => (
  <ScrollView contentContainerStyle={styles.content}>
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <Button isPrimary icon="refresh" title="Try again" onPress={onRetry} />
      {onLeave && <Button title="Go back" onPress={onLeave} />}
    </EmptyState>
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: Space.lg },
});

export default Trouble;
