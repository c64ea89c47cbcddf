import { useSelector } from 'react-redux';
import Note from '../../../components/Note';
import { useClockValue } from '../../../services/ClockProvider';
import { selectPermission } from '../permissionSlice';
import { selectReminderLog } from '../reminderLogSlice';
import { reminderOutlook } from '../reminderOutlook';
import { isChosen } from '../reminderRules';
import { selectChoices } from '../remindersSlice';
import PermissionWarning from './PermissionWarning';

/** Says when a promo's reminder will come, or why none will. */
const ReminderStatus = ({ promo }) => {
  const choices = useSelector(selectChoices);
  const log = useSelector(selectReminderLog);
  const permission = useSelector(selectPermission);
  const outlook = (now, deviceZone) =>
    reminderOutlook(promo, { choices, log, permission, deviceZone }, now);
  const text = useClockValue((...time) => outlook(...time)?.text);
  const isSilent = useClockValue((...time) => outlook(...time)?.isSilent);

  return (
    <>
      {text && (
        <Note
          aria-live="polite"
          icon={isSilent ? 'bell-off-outline' : 'bell-ring-outline'}
          color={isSilent ? 'warning' : 'textSoft'}
          text={text}
        />
      )}
      {isChosen(choices, promo) && <PermissionWarning isWanted />}
    </>
  );
};

export default ReminderStatus;
