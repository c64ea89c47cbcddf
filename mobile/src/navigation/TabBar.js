import { StyleSheet, View } from 'react-native';
import { useLayout } from '../components/layout/useLayout';
import { RAIL_WIDTH } from '../theme/layout';
import { Colors, Space } from '../theme/theme';
import TabButton from './TabButton';
import { TABS } from './tabs';
import { useKeyboardShown } from '../components/layout/useKeyboardShown';

/** Along the bottom of a compact window; a rail down the side of a wider one. */
const TabBar = ({ state, navigation }) => {
  const { hasRail, insets } = useLayout();
  if (useKeyboardShown() && !hasRail) return null;

  const press = (index) => {
    // On the active tab, its stack answers this event by going back to its first screen.
    navigation.emit({ type: 'tabPress', target: state.routes[index].key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(TABS[index].name);
  };

  const placement = hasRail
    ? [styles.rail, { width: RAIL_WIDTH + insets.left, paddingTop: insets.top + Space.md }]
    : [styles.bottom, { paddingBottom: insets.bottom, paddingRight: insets.right }];

  return (
    <View role="tablist" style={[styles.bar, placement, { paddingLeft: insets.left }]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={index === state.index}
          style={!hasRail && styles.share}
          onPress={() => press(index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderColor: Colors.hairline, backgroundColor: Colors.bar },
  bottom: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { gap: Space.sm },
  share: { flex: 1 },
});

export default TabBar;
