import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { PaneProvider } from '../../../components/layout/Pane';
import Screen from '../../../components/layout/Screen';
import Toolbar from '../../../components/layout/Toolbar';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { useLayout } from '../../../components/layout/useLayout';
import TextButton from '../../../components/TextButton';
import Wordmark from '../../../components/Wordmark';
import { Colors, Space } from '../../../theme/theme';
import { countText } from '../../../utils/text';
import TeamPicker from '../../teams/components/TeamPicker';
import { selectFollowedTeamIds } from '../../teams/followsSlice';
import Welcome, { TAGLINE } from '../components/Welcome';
import { onboardingFinished } from '../profileSlice';

const OnboardingScreen = () => {
  const { hasTwoPanes, isCramped, safeWidth, listPaneWidth, insets } = useLayout();
  const dispatch = useDispatch();
  const count = useSelector(selectFollowedTeamIds).length;
  const finish = () => dispatch(onboardingFinished());
  const hasIntro = !useKeyboardShown() && !hasTwoPanes && !isCramped;

  return (
    <View style={[styles.screen, insets]}>
      {hasTwoPanes && (
        <View style={[styles.welcome, { width: listPaneWidth }]}>
          <Welcome />
        </View>
      )}
      <PaneProvider width={safeWidth - (hasTwoPanes ? listPaneWidth : 0)}>
        <Screen
          title={hasIntro ? <Wordmark /> : 'Pick your teams'}
          actions={count === 0 && <TextButton title="Skip" onPress={finish} />}
        >
          {hasIntro && (
            <Toolbar>
              <View style={styles.intro}>
                <AppText role="heading" aria-level={2} variant="heading">
                  Pick your teams
                </AppText>
                <AppText color="textMuted">{TAGLINE}</AppText>
              </View>
            </Toolbar>
          )}
          <TeamPicker />
          {count > 0 && (
            <View style={styles.footer}>
              <Toolbar>
                <Button
                  isPrimary
                  title={`Continue with ${countText(count, 'team')}`}
                  onPress={finish}
                />
              </Toolbar>
            </View>
          )}
        </Screen>
      </PaneProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { position: 'absolute', flexDirection: 'row' },
  welcome: { backgroundColor: Colors.bar },
  intro: { gap: Space.xs, marginBottom: Space.xs },
  footer: {
    paddingTop: Space.md,
    paddingBottom: Space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: Colors.hairline,
  },
});

export default OnboardingScreen;
