import { useState } from 'react';
import IconButton from '../../../components/IconButton';
import { spoken } from '../../../utils/text';
import { useBellLook } from '../useBellLook';
import TeamReminderSheet from './TeamReminderSheet';

const TeamBell = ({ team }) => {
  const [isOpen, setOpen] = useState(false);
  const { status, icon, color } = useBellLook(team.id);
  return (
    <>
      <IconButton
        icon={icon}
        color={color}
        isActive={color === 'gold'}
        label={spoken(`Reminders for ${team.name}`, status)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TeamReminderSheet team={team} onClose={() => setOpen(false)} />}
    </>
  );
};

export default TeamBell;
