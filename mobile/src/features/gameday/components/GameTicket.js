import AppText from '../../../components/AppText';
import TeamLine from '../../../components/TeamLine';
import Ticket from '../../../components/Ticket';
import { useDeviceZone } from '../../../services/ClockProvider';
import { opponentText } from '../../../utils/teamText';
import { gameFactsText } from '../gameText';
import Countdown from './Countdown';
import GamePromos from './GamePromos';

const GameTicket = ({ trip: { game, promos } }) => (
  <Ticket team={game.team} stub={<GamePromos promos={promos} />}>
    <TeamLine isLarge team={game.team} detail={opponentText(game)} />
    <Countdown game={game} />
    <AppText variant="caption">{gameFactsText(game, useDeviceZone())}</AppText>
  </Ticket>
);

export default GameTicket;
