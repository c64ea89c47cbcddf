import { StyleSheet } from 'react-native';
import CardRow from '../../../components/CardRow';
import FieldError from '../../../components/FieldError';
import TextButton from '../../../components/TextButton';
import TextField from '../../../components/TextField';
import { Space } from '../../../theme/theme';
import { useItemField } from './useItemField';

const AddItemRow = ({ isFirst, onAdd }) => {
  const { typed, problem, setProblem, fieldProps } = useItemField('');

  const submit = () => {
    const refusal = onAdd(typed);
    if (refusal) setProblem(refusal);
    else fieldProps.onChangeText('');
  };

  return (
    <CardRow isFirst={isFirst} isLast style={styles.row}>
      <TextField isBare icon="plus" label="Add an item" {...fieldProps} onSubmitEditing={submit}>
        {typed !== '' && <TextButton title="Add" style={styles.add} onPress={submit} />}
      </TextField>
      <FieldError message={problem} style={styles.problem} />
    </CardRow>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingHorizontal: Space.xs,
    paddingVertical: Space.xs,
  },
  add: { paddingHorizontal: Space.md },
  problem: { paddingHorizontal: Space.lg, paddingVertical: Space.sm },
});

export default AddItemRow;
