import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useOpen } from '../../../components/layout/Pane';
import { useLayout } from '../../../components/layout/useLayout';
import TextButton from '../../../components/TextButton';
import { useClockValue, useDeviceZone } from '../../../services/ClockProvider';
import { Space } from '../../../theme/theme';
import { whenText } from '../../../utils/dateText';
import { opponentText } from '../../../utils/teamText';
import { spoken } from '../../../utils/text';
import { gameChosen } from '../gameDaySlice';
import { choiceOf, isGameAhead } from '../gameRules';

const TITLE = 'Plan this game';
const ICON = 'clipboard-check-outline';

const PlanGameButton = ({ game, isInRow }) => {
  const open = useOpen();
  const dispatch = useDispatch();
  const deviceZone = useDeviceZone();
  const { hasLargeText } = useLayout();
  if (!useClockValue((now) => isGameAhead(game, now))) return null;

  const planGame = () => {
    dispatch(gameChosen(choiceOf(game)));
    open('GameDay');
  };

  if (!isInRow) return <Button icon={ICON} title={TITLE} onPress={planGame} />;
  const label = spoken(TITLE, opponentText(game), whenText(game, deviceZone));
  // At a large font scale, a text button leaves too little width for the opponent's name.
  if (hasLargeText) {
    return <IconButton isBare icon={ICON} color="gold" label={label} onPress={planGame} />;
  }
  return <TextButton title="Plan" label={label} style={styles.inRow} onPress={planGame} />;
};

const styles = StyleSheet.create({
  inRow: { paddingHorizontal: Space.md },
});

export default PlanGameButton;
