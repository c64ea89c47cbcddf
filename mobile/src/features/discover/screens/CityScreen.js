import { useCatalog } from '../../../api/useCatalog';
import CatalogGate from '../../../components/CatalogGate';
import PageList from '../../../components/layout/PageList';
import Screen from '../../../components/layout/Screen';
import Note from '../../../components/Note';
import { ROWS } from '../../../components/Skeleton';
import { promoDaySections } from '../../promotions/components/promoDaySections';
import { listedPromos } from '../../promotions/promoRules';
import { NO_PROMOS } from '../../promotions/promoText';
import TeamRow from '../../teams/components/TeamRow';

const renderRow = (team, place) => <TeamRow team={team} {...place} />;

/** A search result says which teams are the city's; a link gives only its name. */
const CityScreen = ({ id: name, teamIds }) => {
  const result = useCatalog(
    (catalog, now) => {
      const isThere = (team) =>
        teamIds?.includes(team.id) ?? [team.city, catalog.venue(team.venueId)?.city].includes(name);
      const teams = catalog.teams().filter(isThere);
      const promos = listedPromos(
        catalog,
        teams.map(({ id }) => id),
        now,
      );
      return teams.length > 0 ? { teams, promos } : undefined;
    },
    [name, teamIds],
  );

  return (
    <Screen title={result.value ? name : 'City'}>
      <CatalogGate
        result={result}
        skeleton={['heading', ...ROWS]}
        lookingFor={{ noun: 'city', id: name }}
      >
        {({ teams, promos }) => (
          <PageList
            sections={[
              { key: 'teams', title: 'Teams', data: teams, renderRow },
              ...promoDaySections(promos),
            ]}
            footer={
              promos.length === 0 ? <Note icon="gift-off-outline" text={NO_PROMOS} /> : undefined
            }
          />
        )}
      </CatalogGate>
    </Screen>
  );
};

export default CityScreen;
