import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { Space } from '../../../theme/theme';

const STEPS = [
  'Touch and hold an empty spot on your home screen.',
  ...Platform.select({
    ios: [
      'Tap Edit and then Add Widget, or tap the plus sign.',
      'Find FirstFans, swipe to the size you want and add it.',
    ],
    default: [
      'Tap Widgets and find FirstFans.',
      'Drag a widget into place. Touch and hold it later to resize it.',
    ],
  }),
];

const HowToAdd = () => (
  <Card role="list" style={styles.steps}>
    {STEPS.map((step, index) => (
      <View key={step} accessible role="listitem" style={styles.step}>
        <AppText variant="strong" color="gold" style={styles.number}>
          {index + 1}
        </AppText>
        <AppText color="textSoft" style={styles.text}>
          {step}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  steps: { gap: Space.md },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: Space.md },
  number: { minWidth: Space.md, textAlign: 'center' },
  text: { flex: 1 },
});

export default HowToAdd;
