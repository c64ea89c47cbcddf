import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import SectionTitle from '../../../components/SectionTitle';
import Tag from '../../../components/Tag';
import { Radius } from '../../../theme/theme';
import { progressOf } from '../checklistRules';
import { progressText } from '../gameText';
import { useChecklistActions, useChecklistItems } from '../useChecklist';
import AddItemRow from './AddItemRow';
import ChecklistRow from './ChecklistRow';
import ItemSheet from './ItemSheet';

const Checklist = ({ trip }) => {
  const items = useChecklistItems(trip);
  const actions = useChecklistActions(trip);
  const [openId, setOpenId] = useState();
  const openItem = items.find(({ id }) => id === openId);
  const progress = progressOf(items);
  const fraction = progress.done / Math.max(progress.total, 1);

  return (
    <>
      <SectionTitle
        title="Trip checklist"
        aside={fraction < 1 && items.length > 0 && progressText(progress)}
      >
        {fraction === 1 && <Tag icon="check-bold" color="onGold" text="All set" />}
      </SectionTitle>
      <View style={styles.bar}>
        <ProgressBar aria-label="Checklist progress" progress={fraction} style={styles.bar} />
      </View>
      <View>
        {items.map((item, index) => (
          <ChecklistRow
            key={item.id}
            item={item}
            isFirst={index === 0}
            onToggle={() => actions.toggle(item)}
            onMore={() => setOpenId(item.id)}
          />
        ))}
        <AddItemRow isFirst={items.length === 0} onAdd={actions.add} />
        {openItem && (
          <ItemSheet item={openItem} actions={actions} onClose={() => setOpenId(undefined)} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: Radius.pill },
});

export default Checklist;
