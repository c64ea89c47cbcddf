import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { useClockValue } from '../../../services/ClockProvider';
import { useServices } from '../../../services/ServicesContext';
import { Colors } from '../../../theme/theme';
import { obstacleTo } from '../reminderOutlook';
import { isRequested } from '../reminderRules';
import { reminderRequested, reminderWithdrawn, selectChoices } from '../remindersSlice';
import { useAskPermission } from '../useAskPermission';

const RemindMeButton = ({ promo, style }) => {
  const { id: promotionId, teamId, date } = promo;
  const { clock, haptics } = useServices();
  const dispatch = useDispatch();
  const askPermission = useAskPermission();
  const isOn = useSelector((state) => isRequested(selectChoices(state), promotionId));
  // It still works for a promo that is off, which may be reinstated or moved.
  const canCome = useClockValue((now) => obstacleTo(promo, now) === undefined);

  const toggle = () => {
    haptics.tick();
    if (isOn) {
      dispatch(reminderWithdrawn({ promotionId }));
    } else {
      dispatch(reminderRequested({ promotionId, teamId, date, now: clock.now() }));
      askPermission();
    }
  };

  return (
    <Button
      isPrimary={canCome && !isOn}
      icon={isOn ? 'bell-check' : 'bell-outline'}
      title={isOn ? 'Reminder on' : 'Remind me'}
      accessibilityHint={isOn ? 'Turns it off' : undefined}
      style={[style, isOn && styles.on]}
      onPress={toggle}
    />
  );
};

const styles = StyleSheet.create({
  on: { borderColor: Colors.gold, backgroundColor: Colors.goldTint },
});

export default RemindMeButton;
