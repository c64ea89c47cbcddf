import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useLayout } from '../../../components/layout/useLayout';
import { useTicker } from '../../../services/ClockProvider';
import { Colors, Radius, Space, TextStyles } from '../../../theme/theme';
import { TIME_TBA } from '../../../utils/dateText';
import { countdownTo } from '../countdown';
import { countdownSentence, phaseText } from '../gameText';

const rest = () => () => {};

const useMinuteWhileShown = () => {
  const ticker = useTicker();
  return useSyncExternalStore(useIsFocused() ? ticker.subscribe : rest, ticker.minute);
};

const countTile = (unit, count, digits) => ({
  value: String(count).padStart(digits, '0'),
  caption: count === 1 ? unit : `${unit}s`,
});

const tilesFor = ({ phase, daysAway, toStart }) => {
  if (phase === 'underWay')
    return [{ value: 'Under way', caption: 'Enjoy the game', isWords: true }];
  if (!toStart)
    return [countTile('Day', daysAway, 1), { value: TIME_TBA, caption: 'Start', isWords: true }];
  const { days, hours, minutes } = toStart;
  return [countTile('Day', days, 1), countTile('Hour', hours, 2), countTile('Minute', minutes, 2)];
};

const PhaseBar = ({ countdown }) => {
  const areGatesOpen = countdown.phase === 'gatesOpen';
  return (
    <View style={[styles.bar, areGatesOpen && styles.gatesOpenBar]}>
      <Icon name={areGatesOpen ? 'door-open' : 'calendar-star'} size={18} color="gold" />
      <AppText variant="strong" color="gold" style={styles.barText}>
        {phaseText(countdown)}
      </AppText>
    </View>
  );
};

const Countdown = ({ game }) => {
  const digits = useLayout().isShort ? 'hero' : 'numeral';
  const countdown = countdownTo(game, useMinuteWhileShown());
  const { phase } = countdown;

  return (
    <View
      accessible
      role="timer"
      aria-label={countdownSentence(countdown)}
      style={styles.countdown}
    >
      <View aria-hidden style={styles.tiles}>
        {tilesFor(countdown).map(({ value, caption, isWords }, index) => (
          <View key={index} style={[styles.tile, isWords && styles.wide]}>
            <AppText
              variant={isWords ? 'hero' : digits}
              maxFontSizeMultiplier={1}
              style={{ lineHeight: TextStyles[digits].lineHeight }}
            >
              {value}
            </AppText>
            <AppText variant="eyebrow" color="gold" maxFontSizeMultiplier={1.15}>
              {caption}
            </AppText>
          </View>
        ))}
      </View>
      {(phase === 'today' || phase === 'gatesOpen') && <PhaseBar countdown={countdown} />}
    </View>
  );
};

const styles = StyleSheet.create({
  countdown: { gap: Space.sm },
  tiles: { flexDirection: 'row', gap: Space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: Space.sm,
    paddingBottom: Space.md,
    borderRadius: Radius.control,
    backgroundColor: Colors.shade,
  },
  wide: { flex: 2 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.sm,
    padding: Space.sm,
    borderRadius: Radius.control,
    backgroundColor: Colors.shade,
  },
  // A gold fill would make the bar look like a primary button.
  gatesOpenBar: { backgroundColor: Colors.scrim },
  barText: { flexShrink: 1 },
});

export default Countdown;
