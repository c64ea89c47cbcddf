import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import ErrorBoundary from '../components/ErrorBoundary';
import { PaneProvider, usePane } from '../components/layout/Pane';
import { ROOT_SCREENS } from './screens';

const useLeaveOnBack = (navigation, leave) =>
  useFocusEffect(
    useCallback(() => {
      if (!leave) return undefined;
      const stopTabPress = navigation.getParent().addListener('tabPress', leave);
      const backPress =
        Platform.OS === 'android'
          ? BackHandler.addEventListener('hardwareBackPress', () => {
              leave();
              return true;
            })
          : undefined;
      return () => {
        stopTabPress();
        backPress?.remove();
      };
    }, [navigation, leave]),
  );

/**
 * The first screen of a stack: the list in one pane, the default detail in two. Once the fan has
 * touched that detail it counts as opened, so narrowing the window keeps it in front.
 */
const StackRoot = ({ route, navigation }) => {
  const { Root, DefaultDetail } = ROOT_SCREENS[route.name];
  const { width, isDetail } = usePane();
  const [isTouched, setTouched] = useState(false);
  const leave = useCallback(() => setTouched(false), []);
  const goBack = isTouched && !isDetail ? leave : undefined;

  useFocusEffect(useCallback(() => leave, [leave]));
  useLeaveOnBack(navigation, goBack);

  const noteTouch = () => {
    setTouched(true);
    return false;
  };

  return (
    <ErrorBoundary>
      {isDetail || isTouched ? (
        <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch} onFocus={noteTouch}>
          <PaneProvider width={width} goBack={goBack} isDetail={isDetail}>
            <DefaultDetail />
          </PaneProvider>
        </View>
      ) : (
        <Root />
      )}
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default StackRoot;
