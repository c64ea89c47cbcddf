import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/layout/Page';
import PageList from '../../../components/layout/PageList';
import { dayParts } from '../../../utils/dateText';
import { groupBy } from '../../../utils/lists';
import { promoDaySections } from '../../promotions/components/promoDaySections';
import { NO_PROMOS } from '../../promotions/promoText';
import DirectionsButton from '../../venues/components/DirectionsButton';
import { useStandFilter } from '../../venues/components/Stands';
import VenueGuide from '../../venues/components/VenueGuide';
import ScheduleRow from './ScheduleRow';

const monthOf = (game) => {
  const { month, year } = dayParts(game.date);
  return `${month} ${year}`;
};

const renderGame = (game, place) => <ScheduleRow game={game} {...place} />;

const Promos = ({ promos }) => (
  <PageList
    sections={promoDaySections(promos, 'teamAndDay')}
    empty={
      <EmptyState
        icon="gift-outline"
        title={NO_PROMOS}
        message="They'll show here once the team announces them."
      />
    }
  />
);

const Schedule = ({ games }) => (
  <PageList
    sections={[...groupBy(games, monthOf)].map(([title, data]) => ({
      key: title,
      title,
      data,
      renderRow: renderGame,
    }))}
    empty={
      <EmptyState
        icon="calendar-blank-outline"
        title="No games scheduled"
        message="They'll show here once the schedule is out."
      />
    }
  />
);

const Venue = ({ venue }) => {
  const standFilter = useStandFilter();
  return (
    <Page>
      <VenueGuide venue={venue} standFilter={standFilter}>
        <DirectionsButton isPrimary venue={venue} />
      </VenueGuide>
    </Page>
  );
};

export const TEAM_SEGMENTS = { Promos, Schedule, Venue };
