import { memo } from 'react';
import CardRow from '../../../components/CardRow';
import { useOpen } from '../../../components/layout/Pane';
import RowText from '../../../components/RowText';
import TeamBadge from '../../../components/TeamBadge';
import { SPORT_LOOKS } from '../../../utils/teamText';
import { dotted } from '../../../utils/text';
import { useFollow } from '../useFollow';
import FollowStar from './FollowStar';

/** The row opens the team or, in onboarding where there is nowhere to go, works its star. */
const TeamRow = ({ team, ...place }) => {
  const open = useOpen();
  const { toggleFollow } = useFollow(team.id);
  return (
    <CardRow
      {...place}
      accessory={<FollowStar isBare team={team} />}
      onPress={open ? () => open('Team', { id: team.id }) : toggleFollow}
    >
      <TeamBadge team={team} />
      <RowText title={team.name} detail={dotted(SPORT_LOOKS[team.sport].label, team.league)} />
    </CardRow>
  );
};

export default memo(TeamRow);
