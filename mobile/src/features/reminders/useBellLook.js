import { useSelector } from 'react-redux';
import { selectFollow } from '../teams/followsSlice';
import { selectPermission } from './permissionSlice';
import { selectChoices } from './remindersSlice';

const LOOKS = {
  off: { status: 'Off', icon: 'bell-outline' },
  muted: { status: 'Muted', icon: 'bell-off-outline' },
  silenced: { status: 'On, but all reminders are off', icon: 'bell-sleep' },
  denied: { status: 'On, but notifications are off', icon: 'bell-alert-outline', color: 'danger' },
  highlighted: { status: 'Highlighted only', icon: 'bell-ring', color: 'gold' },
  on: { status: 'On', icon: 'bell-ring', color: 'gold' },
};

/** `{ status, icon, color }` for a team's bell. */
export const useBellLook = (teamId) =>
  useSelector((state) => {
    const follow = selectFollow(state, teamId);
    if (follow?.muted) return LOOKS.muted;
    if (!follow?.bellOn) return LOOKS.off;
    if (!selectChoices(state).isOn) return LOOKS.silenced;
    if (selectPermission(state) === 'denied') return LOOKS.denied;
    return follow.highlightedOnly ? LOOKS.highlighted : LOOKS.on;
  });
