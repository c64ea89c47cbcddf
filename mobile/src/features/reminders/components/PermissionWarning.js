import { useSelector } from 'react-redux';
import { useHandOff } from '../../../components/useHandOff';
import { selectPermission } from '../permissionSlice';
import { useAskPermission } from '../useAskPermission';
import Warning from './Warning';

/** `isWanted` says that the fan has asked for a reminder, so an unanswered request matters too. */
const PermissionWarning = ({ isWanted }) => {
  const permission = useSelector(selectPermission);
  const { openSettings } = useHandOff();
  const askPermission = useAskPermission();

  if (permission === 'denied') {
    return (
      <Warning
        text="Notifications are off. Allow them in Settings to get your reminders."
        remedy="Open Settings"
        onPress={openSettings}
      />
    );
  }
  return permission === 'unasked' && isWanted ? (
    <Warning
      text="FirstFans needs your permission to send reminders."
      remedy="Allow notifications"
      onPress={askPermission}
    />
  ) : null;
};

export default PermissionWarning;
