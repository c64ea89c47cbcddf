import { useDeferredValue, useState } from 'react';
import { useCatalog } from '../../../api/useCatalog';
import CatalogGate from '../../../components/CatalogGate';
import EmptyState from '../../../components/EmptyState';
import PageList from '../../../components/layout/PageList';
import Strip from '../../../components/layout/Strip';
import Toolbar from '../../../components/layout/Toolbar';
import SearchField from '../../../components/SearchField';
import { ROWS } from '../../../components/Skeleton';
import SportChips from '../../../components/SportChips';
import { findTeams } from '../teamRules';
import TeamRow from './TeamRow';

const renderRow = (team, place) => <TeamRow team={team} {...place} />;

/** Searches the teams on the device, so it works offline. */
const TeamPicker = () => {
  const [typed, setTyped] = useState('');
  const [sport, setSport] = useState(null);
  const query = useDeferredValue(typed);
  const result = useCatalog(
    (catalog) => findTeams(catalog.teams(), { sport, query }),
    [sport, query],
  );

  return (
    <>
      <Toolbar>
        <SearchField label="Search teams" value={typed} onChangeText={setTyped} />
        <Strip>
          <SportChips sport={sport} onChoose={setSport} />
        </Strip>
      </Toolbar>
      <CatalogGate result={result} skeleton={ROWS}>
        {(teams) => (
          <PageList
            // A remount resets the scroll offset and renders only the initial rows.
            key={`${sport}/${query}`}
            sections={[{ key: 'teams', data: teams, renderRow }]}
            empty={
              <EmptyState
                icon="magnify"
                title="No teams found"
                message="Try another name, city or sport."
              />
            }
          />
        )}
      </CatalogGate>
    </>
  );
};

export default TeamPicker;
