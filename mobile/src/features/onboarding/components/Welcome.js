import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import BrandMark from '../../../components/BrandMark';
import Icon from '../../../components/Icon';
import { useLayout } from '../../../components/layout/useLayout';
import RowText from '../../../components/RowText';
import Wordmark from '../../../components/Wordmark';
import { Colors, Radius, Space } from '../../../theme/theme';

export const TAGLINE = 'Know which games have a giveaway or theme night, and get there in time.';

const PROMISES = [
  {
    icon: 'gift-outline',
    title: 'Every promo night',
    detail: 'Bobbleheads, jerseys, theme nights and deals.',
  },
  {
    icon: 'bell-outline',
    title: 'A nudge that morning',
    detail: 'Reminders come around 9 a.m. on the day.',
  },
  {
    icon: 'run-fast',
    title: 'Through the gate in time',
    detail: 'A countdown, a checklist and a venue guide.',
  },
];

/** The pane beside the team picker in a wide window. */
const Welcome = () => {
  const { isShort, hasLargeText } = useLayout();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.welcome}>
      <BrandMark size={isShort ? 72 : 112} />
      <View style={styles.words}>
        <AppText variant={isShort || hasLargeText ? 'hero' : 'numeral'}>
          <Wordmark />
        </AppText>
        <AppText variant="subheading" color="textSoft">
          {TAGLINE}
        </AppText>
      </View>
      {!isShort &&
        PROMISES.map(({ icon, ...text }) => (
          <View key={icon} style={styles.promise}>
            <View style={styles.disc}>
              <Icon name={icon} size={22} color="gold" />
            </View>
            <RowText {...text} />
          </View>
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: Space.xl, padding: Space.xxxl },
  words: { gap: Space.sm, marginBottom: Space.sm },
  promise: { flexDirection: 'row', alignItems: 'center', gap: Space.lg },
  disc: { padding: Space.md, borderRadius: Radius.pill, backgroundColor: Colors.selection },
});

export default Welcome;
