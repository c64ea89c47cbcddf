import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Note from '../../../components/Note';
import TextButton from '../../../components/TextButton';
import { Colors, Space } from '../../../theme/theme';
import { choiceCleared } from '../gameDaySlice';
import { setbackText } from '../gameText';

/** Says when the fan's chosen game is off, or is showing in place of the next one. */
const ChoiceNotice = ({ setback, isNext }) => {
  const dispatch = useDispatch();
  const clearChoice = () => dispatch(choiceCleared());

  if (setback) {
    return (
      <Card style={[styles.notice, styles.setback]}>
        <Note
          role="alert"
          icon="calendar-alert"
          color="warning"
          text={setbackText(setback)}
          style={styles.words}
        />
        <IconButton isBare icon="close" label="Dismiss" onPress={clearChoice} />
      </Card>
    );
  }
  if (isNext) return null;
  return (
    <Card style={[styles.notice, styles.chosen]}>
      <Note icon="pin" text="Your pick" style={styles.words} />
      <TextButton title="Back to next game" onPress={clearChoice} />
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  setback: { paddingRight: 0, borderColor: Colors.clear, backgroundColor: Colors.warningTint },
  chosen: { flexWrap: 'wrap' },
  words: { flex: 1, minWidth: 90, paddingVertical: Space.md },
});

export default ChoiceNotice;
