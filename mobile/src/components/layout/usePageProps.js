import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useIsOnline, useRefresh } from '../../api/useRefresh';
import { Colors, Space } from '../../theme/theme';
import { usePane } from './Pane';

// On Android the scroller becomes this control's child, so the other props must be passed on.
const PullToRefresh = (props) => {
  const refresh = useRefresh();
  const [isRefreshing, setRefreshing] = useState(false);
  const pull = () => {
    setRefreshing(true);
    refresh().then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      enabled={useIsOnline()}
      refreshing={isRefreshing}
      tintColor={Colors.gold}
      colors={[Colors.gold]}
      progressBackgroundColor={Colors.floating}
      onRefresh={pull}
      {...props}
    />
  );
};

/** What every scrolling body shares: the pane's margins, and pull to refresh. */
export const usePageProps = () => {
  const { margin, isSheet } = usePane();
  return {
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    contentContainerStyle: [styles.content, { paddingHorizontal: margin }],
    refreshControl: isSheet ? undefined : <PullToRefresh />,
  };
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: Space.xxl },
});
