import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import { useOpen } from '../../../components/layout/Pane';
import TextButton from '../../../components/TextButton';
import { useClockValue, useDeviceZone } from '../../../services/ClockProvider';
import { Space } from '../../../theme/theme';
import { whenText } from '../../../utils/dateText';
import { opponentText } from '../../../utils/teamText';
import { spoken } from '../../../utils/text';
import { gameChosen } from '../gameDaySlice';
import { choiceOf, isGameAhead } from '../gameRules';

const TITLE = 'Plan this game';

const PlanGameButton = ({ game, isInRow }) => {
  const open = useOpen();
  const dispatch = useDispatch();
  const deviceZone = useDeviceZone();
  if (!useClockValue((now) => isGameAhead(game, now))) return null;

  const plan = () => {
    dispatch(gameChosen(choiceOf(game)));
    open('GameDay');
  };

  if (!isInRow) return <Button icon="clipboard-check-outline" title={TITLE} onPress={plan} />;
  const label = spoken(TITLE, opponentText(game), whenText(game, deviceZone));
  return <TextButton title="Plan" label={label} style={styles.inRow} onPress={plan} />;
};

const styles = StyleSheet.create({
  inRow: { paddingHorizontal: Space.md },
});

export default PlanGameButton;
