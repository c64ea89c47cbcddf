import { CommonActions } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ErrorBoundary from '../components/ErrorBoundary';
import { OpenContext, PaneProvider } from '../components/layout/Pane';
import { useLayout } from '../components/layout/useLayout';
import { Colors } from '../theme/theme';
import { ROOT_SCREENS } from './screens';
import { useOpenScreen } from './useOpenScreen';

const DIVIDER = 1;

// Leaves the stack as a tap on the same row would in one pane, so Back does the same in both.
const replaceDetails = (route) => (state) =>
  CommonActions.reset({ index: 1, routes: [state.routes[0], route] });

const pushDetail = ({ name, params }) => CommonActions.navigate(name, params);

/** Sets a tab's list beside its stack in a wide window. The stack stays mounted either way. */
const TabPanes = ({ state, navigation, children }) => {
  const { hasTwoPanes, sceneWidth, listPaneWidth } = useLayout();
  const { Root, DefaultDetail } = ROOT_SCREENS[state.routes[0].name];
  const isSplit = hasTwoPanes && DefaultDetail !== undefined;
  const openFromList = useOpenScreen(navigation, replaceDetails);
  const openFromStack = useOpenScreen(navigation, pushDetail);

  return (
    <View style={styles.panes}>
      {isSplit && (
        <View style={[styles.list, { width: listPaneWidth }]}>
          <PaneProvider width={listPaneWidth - DIVIDER} detail={state.routes[1] ?? 'default'}>
            <OpenContext value={openFromList}>
              <ErrorBoundary>
                <Root />
              </ErrorBoundary>
            </OpenContext>
          </PaneProvider>
        </View>
      )}
      <View style={styles.stack}>
        <PaneProvider width={sceneWidth - (isSplit ? listPaneWidth : 0)} isDetail={isSplit}>
          <OpenContext value={openFromStack}>{children}</OpenContext>
        </PaneProvider>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { borderRightWidth: DIVIDER, borderColor: Colors.hairline },
  stack: { flex: 1, overflow: 'hidden' },
});

export default TabPanes;
