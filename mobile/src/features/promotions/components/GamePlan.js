import { useOpen } from '../../../components/layout/Pane';
import LinkRow from '../../../components/LinkRow';
import SectionTitle from '../../../components/SectionTitle';
import { useDeviceZone } from '../../../services/ClockProvider';
import { dotted } from '../../../utils/text';
import PlanGameButton from '../../gameday/components/PlanGameButton';
import { gatesText } from '../../gameday/gameText';
import VenueFacts from '../../venues/components/VenueFacts';
import PartnerLinks from './PartnerLinks';

const GamePlan = ({ promo: { game, team }, venue }) => {
  const open = useOpen();
  const deviceZone = useDeviceZone();
  return (
    <>
      <SectionTitle title="Game plan">{game && <PlanGameButton game={game} />}</SectionTitle>
      <LinkRow
        icon="stadium-variant"
        title={venue.name}
        detail={dotted(venue.city, game && gatesText(game, deviceZone))}
        onPress={() => open('Venue', { id: venue.id })}
      />
      <PartnerLinks team={team} venue={venue} />
      <VenueFacts venue={venue} />
    </>
  );
};

export default GamePlan;
