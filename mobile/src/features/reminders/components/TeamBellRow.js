import CardRow from '../../../components/CardRow';
import Icon from '../../../components/Icon';
import RowText from '../../../components/RowText';
import TeamBadge from '../../../components/TeamBadge';
import { spoken } from '../../../utils/text';
import { useBellLook } from '../useBellLook';

const TeamBellRow = ({ team, ...props }) => {
  const { status, icon, color = 'textMuted' } = useBellLook(team.id);
  return (
    <CardRow label={spoken(`Reminders for ${team.name}`, status)} {...props}>
      <TeamBadge team={team} />
      <RowText title={team.name} detail={status} />
      <Icon name={icon} size={22} color={color} />
    </CardRow>
  );
};

export default TeamBellRow;
