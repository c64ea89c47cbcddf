import { CATEGORIES } from '@firstfans/contract';
import { useState } from 'react';
import { useCatalog } from '../../../api/useCatalog';
import CatalogGate from '../../../components/CatalogGate';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import PageList from '../../../components/layout/PageList';
import Screen from '../../../components/layout/Screen';
import Strip from '../../../components/layout/Strip';
import Toolbar from '../../../components/layout/Toolbar';
import { ROWS } from '../../../components/Skeleton';
import SportChips from '../../../components/SportChips';
import { promoDaySections } from '../../promotions/components/promoDaySections';
import { CATEGORY_LOOKS } from '../../promotions/promoText';
import { useDeferredTeamIds } from '../../teams/DeferredTeamIdsProvider';
import { collectionPromos } from '../collectionRules';
import { FIRST_COLLECTION } from '../components/CollectionTiles';

const PAGE = 60;

const CollectionList = ({ category, sport, teamIds }) => {
  const [count, setCount] = useState(PAGE);
  const result = useCatalog(
    (catalog, now) => collectionPromos(catalog, { category, sport, teamIds, count }, now),
    [category, sport, teamIds, count],
  );
  const advice =
    sport || teamIds ? 'Try it with fewer filters.' : 'Check back as teams announce more.';

  return (
    <CatalogGate result={result} skeleton={['heading', ...ROWS]}>
      {(promos) => (
        <PageList
          sections={promoDaySections(promos)}
          empty={
            <EmptyState
              icon={CATEGORY_LOOKS[category].icon}
              title="Nothing coming up"
              message={advice}
            />
          }
          onEndReached={() => setCount(promos.length + PAGE)}
          onEndReachedThreshold={2}
        />
      )}
    </CatalogGate>
  );
};

const CollectionScreen = ({ id }) => {
  const category = CATEGORIES.includes(id) ? id : FIRST_COLLECTION;
  const followedIds = useDeferredTeamIds();
  const [sport, setSport] = useState(null);
  const [isMineOnly, setMineOnly] = useState(false);

  return (
    <Screen title={CATEGORY_LOOKS[category].collection}>
      <Toolbar>
        <Strip>
          <Chip
            icon="star"
            title="My teams"
            isOn={isMineOnly}
            onPress={() => setMineOnly(!isMineOnly)}
          />
          <SportChips sport={sport} onChoose={setSport} />
        </Strip>
      </Toolbar>
      <CollectionList
        key={`${category} ${sport} ${isMineOnly}`}
        category={category}
        sport={sport}
        teamIds={isMineOnly ? followedIds : undefined}
      />
    </Screen>
  );
};

export default CollectionScreen;
