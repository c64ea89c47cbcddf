import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Page from '../../../components/layout/Page';
import Note from '../../../components/Note';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { useItemField } from './useItemField';

const ItemSheet = ({ item, actions, onClose }) => {
  const { typed, problem, setProblem, fieldProps } = useItemField(item.text);

  const saveThen = (act) => () => {
    const refusal = actions.edit(item, typed) ?? act?.(item);
    if (refusal) setProblem(refusal);
    else onClose();
  };

  // Dragging the sheet away must not throw away a finished edit.
  const dismiss = () => {
    actions.edit(item, typed);
    onClose();
  };

  const remove = () => {
    actions.remove(item);
    onClose();
  };

  return (
    <Sheet title="Checklist item" onClose={dismiss}>
      <Page>
        <TextField
          icon="pencil-outline"
          label="Item text"
          {...fieldProps}
          onSubmitEditing={saveThen()}
        />
        <FieldError message={problem} />
        {item.isKept && <Note icon="pin" text="This item is on every game's checklist." />}
        <Button isPrimary title="Save" onPress={saveThen()} />
        <Button
          icon={item.isKept ? 'pin-off-outline' : 'pin-outline'}
          title={item.isKept ? 'Stop keeping for every game' : 'Keep for every game'}
          onPress={saveThen(item.isKept ? actions.release : actions.keep)}
        />
        <Button
          icon="trash-can-outline"
          title={item.isKept ? 'Delete from this game' : 'Delete'}
          onPress={remove}
        />
      </Page>
    </Sheet>
  );
};

export default ItemSheet;
