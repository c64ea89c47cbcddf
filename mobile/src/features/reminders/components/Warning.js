import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Note from '../../../components/Note';
import { Colors, Space } from '../../../theme/theme';

/** Something that keeps reminders from coming, with the button that puts it right. */
const Warning = ({ text, remedy, onPress }) => (
  <Card style={styles.card}>
    <Note icon="bell-alert-outline" color="warning" text={text} style={styles.note} />
    <Button title={remedy} style={styles.button} onPress={onPress} />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Space.md,
    padding: Space.md,
    backgroundColor: Colors.warningTint,
  },
  // On one line the note takes nearly all the spare room; on two, the button fills its own.
  note: { flexGrow: 100, flexShrink: 1, flexBasis: 280 },
  button: { flexGrow: 1 },
});

export default Warning;
