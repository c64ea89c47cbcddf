import { useState } from 'react';
import { useCatalog } from '../../../api/useCatalog';
import CatalogGate from '../../../components/CatalogGate';
import Screen from '../../../components/layout/Screen';
import Toolbar from '../../../components/layout/Toolbar';
import { useLayout } from '../../../components/layout/useLayout';
import Segments from '../../../components/Segments';
import { ROWS } from '../../../components/Skeleton';
import TeamLine from '../../../components/TeamLine';
import Ticket from '../../../components/Ticket';
import { daysUntil } from '../../../utils/dateText';
import { SPORT_LOOKS } from '../../../utils/teamText';
import { dotted } from '../../../utils/text';
import { listedPromos } from '../../promotions/promoRules';
import TeamBell from '../../reminders/components/TeamBell';
import FollowStar from '../components/FollowStar';
import { TEAM_SEGMENTS } from '../components/TeamSegments';

const SKELETON = ['banner', 'controls', 'heading', ...ROWS];

const TeamScreen = ({ id }) => {
  const { isCramped } = useLayout();
  const [segment, setSegment] = useState('Promos');
  const result = useCatalog(
    (catalog, now) => {
      const team = catalog.team(id);
      const venue = catalog.venueWithGuide(team?.venueId);
      const promos = listedPromos(catalog, [id], now);
      const games = catalog.gamesOf(id).filter((game) => daysUntil(game, now) >= 0);
      return venue && { team, venue, promos, games };
    },
    [id],
  );
  const team = result.value?.team;
  const Segment = TEAM_SEGMENTS[segment];

  return (
    <Screen
      title={isCramped && team ? team.name : 'Team'}
      actions={
        team && (
          <>
            <FollowStar team={team} />
            <TeamBell team={team} />
          </>
        )
      }
    >
      <CatalogGate result={result} skeleton={SKELETON} lookingFor={{ noun: 'team', id }}>
        {(page) => (
          <>
            <Toolbar>
              {!isCramped && (
                <Ticket team={team}>
                  <TeamLine
                    isLarge
                    team={team}
                    detail={dotted(SPORT_LOOKS[team.sport].label, team.league, team.city)}
                  />
                </Ticket>
              )}
              <Segments names={Object.keys(TEAM_SEGMENTS)} chosen={segment} onChoose={setSegment} />
            </Toolbar>
            <Segment key={team.id} {...page} />
          </>
        )}
      </CatalogGate>
    </Screen>
  );
};

export default TeamScreen;
