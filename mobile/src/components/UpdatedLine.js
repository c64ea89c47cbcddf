import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalogCache } from '../api/CatalogProvider';
import { useIsOnline, useRefresh, useRefreshState } from '../api/useRefresh';
import { useClockValue } from '../services/ClockProvider';
import { Space } from '../theme/theme';
import { recentMomentText } from '../utils/dateText';
import { dotted } from '../utils/text';
import Note from './Note';
import TextButton from './TextButton';

/** Says how old the catalog is, whenever it cannot be refreshed. */
const UpdatedLine = () => {
  const cache = useCatalogCache();
  const fetchedAt = useSyncExternalStore(cache.subscribe, cache.fetchedAt);
  const time = useClockValue(
    (now, deviceZone) => cache.shownEdition() && recentMomentText(fetchedAt, now, deviceZone),
  );
  const isOnline = useIsOnline();
  const { failureCount } = useRefreshState();
  const refresh = useRefresh();

  if (!time || (isOnline && failureCount === 0)) return null;
  return (
    <View style={[styles.line, !isOnline && styles.withoutButton]}>
      <Note
        icon="cloud-off-outline"
        text={dotted(`Updated ${time}`, isOnline ? "Can't refresh" : 'Offline')}
        style={styles.note}
      />
      {isOnline && <TextButton title="Retry" onPress={refresh} />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  withoutButton: { paddingBottom: Space.md },
  note: { flex: 1 },
});

export default UpdatedLine;
