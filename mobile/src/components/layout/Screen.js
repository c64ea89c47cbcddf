import { StyleSheet, View } from 'react-native';
import { Colors, Space, TOUCH_TARGET } from '../../theme/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import UpdatedLine from '../UpdatedLine';
import { usePane } from './Pane';
import { useLayout } from './useLayout';

/** A screen's header, with its `actions`, over its content. */
const Screen = ({ title, actions, children }) => {
  const { margin, goBack, isDetail } = usePane();
  const { isShort, hasLargeText } = useLayout();
  const [topLevel, inner] = hasLargeText ? ['heading', 'strong'] : ['screenTitle', 'heading'];

  return (
    <View style={styles.screen}>
      <View style={{ paddingHorizontal: margin }}>
        <View style={[styles.header, isShort && styles.shortHeader]}>
          <View style={styles.lead}>
            {goBack && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
            <AppText
              role="heading"
              aria-level={1}
              variant={goBack || isDetail ? inner : topLevel}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          <View style={styles.actions}>{actions}</View>
        </View>
        {!isDetail && <UpdatedLine />}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.ground },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: Space.xs,
    paddingVertical: Space.md,
  },
  shortHeader: { paddingVertical: Space.sm },
  lead: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: Space.md,
    minHeight: TOUCH_TARGET,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: Space.sm },
});

export default Screen;
