import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLayout } from '../components/layout/useLayout';
import Toasts from '../components/Toasts';
import { onboardingFinished, selectIsOnboarded } from '../features/onboarding/profileSlice';
import OnboardingScreen from '../features/onboarding/screens/OnboardingScreen';
import UndoRemovals from '../features/teams/components/UndoRemovals';
import DeferredTeamIdsProvider from '../features/teams/DeferredTeamIdsProvider';
import { TAB_BAR_HEIGHT } from '../theme/layout';
import SavingNotices from './SavingNotices';
import TabNavigator from './TabNavigator';
import { useKeyboardShown } from '../components/layout/useKeyboardShown';

const AppToasts = () => {
  const { hasRail, insets } = useLayout();
  const bottom = useKeyboardShown() ? 0 : insets.bottom + (hasRail ? 0 : TAB_BAR_HEIGHT);
  return <Toasts style={{ left: insets.left, right: insets.right, bottom }} />;
};

const RootNavigator = ({ inbox, save }) => {
  const dispatch = useDispatch();
  const isOnboarded = useSelector(selectIsOnboarded);

  useLayoutEffect(() => {
    const skipOnboarding = () => dispatch(onboardingFinished());
    if (inbox.hasLink()) skipOnboarding();
    return inbox.subscribe(skipOnboarding);
  }, [inbox, dispatch]);

  // Edge to edge, Android no longer shrinks the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        {isOnboarded ? (
          <DeferredTeamIdsProvider>
            <TabNavigator inbox={inbox} />
          </DeferredTeamIdsProvider>
        ) : (
          <OnboardingScreen />
        )}
        <AppToasts />
      </View>
      <UndoRemovals />
      <SavingNotices save={save} />
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default RootNavigator;
