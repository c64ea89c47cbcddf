import { useDispatch, useSelector } from 'react-redux';
import { useCatalog } from '../../../api/useCatalog';
import CatalogGate from '../../../components/CatalogGate';
import PageList from '../../../components/layout/PageList';
import { useSelectedId } from '../../../components/layout/Pane';
import Strip from '../../../components/layout/Strip';
import SectionTitle from '../../../components/SectionTitle';
import SportChips from '../../../components/SportChips';
import SponsoredCard from '../../sponsored/components/SponsoredCard';
import { sponsoredFor } from '../../sponsored/sponsoredRules';
import TeamRow from '../../teams/components/TeamRow';
import { findTeams } from '../../teams/teamRules';
import { discoverChanged, selectDiscover } from '../discoverSlice';
import CollectionTiles from './CollectionTiles';

/** Discover before a search. All of it comes from the cache. */
const Browse = () => {
  const dispatch = useDispatch();
  const sport = useSelector((state) => selectDiscover(state).sport);
  const selectedId = useSelectedId('Team');
  const result = useCatalog(
    (catalog, now) => ({
      teams: findTeams(catalog.teams(), { sport }),
      sponsored: sponsoredFor(catalog, 'discover', now),
    }),
    [sport],
  );

  const renderRow = (team, place) => (
    <TeamRow team={team} isSelected={team.id === selectedId} {...place} />
  );

  return (
    <CatalogGate result={result} skeleton={['heading', 'tiles', 'banner', 'heading', 'row']}>
      {({ teams, sponsored: [firstCard, lastCard] }) => (
        <PageList
          initialNumToRender={8}
          header={
            <>
              <SectionTitle title="Collections" />
              <CollectionTiles />
              {firstCard && <SponsoredCard card={firstCard} />}
              <SectionTitle title="All teams" />
              <Strip>
                <SportChips
                  sport={sport}
                  onChoose={(chosen) => dispatch(discoverChanged({ sport: chosen }))}
                />
              </Strip>
            </>
          }
          sections={[{ key: 'teams', data: teams, renderRow }]}
          footer={lastCard && <SponsoredCard card={lastCard} />}
        />
      )}
    </CatalogGate>
  );
};

export default Browse;
