import { useSelector } from 'react-redux';
import Note from '../../../components/Note';
import { useClockValue } from '../../../services/ClockProvider';
import { selectPermission } from '../permissionSlice';
import { selectReminderLog } from '../reminderLogSlice';
import { reminderOutlook } from '../reminderOutlook';
import { selectChoices } from '../remindersSlice';
import PermissionWarning from './PermissionWarning';

const LOOKS = {
  set: { icon: 'bell-ring-outline', color: 'textSoft' },
  none: { icon: 'bell-off-outline', color: 'warning' },
};

/** Says when a promo's reminder will come, or why none will. */
const ReminderStatus = ({ promo }) => {
  const choices = useSelector(selectChoices);
  const log = useSelector(selectReminderLog);
  const permission = useSelector(selectPermission);
  const outlook = (now, deviceZone) =>
    reminderOutlook(promo, { choices, log, permission, deviceZone }, now);
  const text = useClockValue((...time) => outlook(...time).text);
  const kind = useClockValue((...time) => outlook(...time).kind);

  if (kind === 'needsPermission') return <PermissionWarning isWanted />;
  return text ? <Note aria-live="polite" text={text} {...LOOKS[kind]} /> : null;
};

export default ReminderStatus;
