import { useCatalog } from '../../../api/useCatalog';
import { nextPromo } from '../../promotions/promoRules';
import PromotionScreen from '../../promotions/screens/PromotionScreen';
import { useDeferredTeamIds } from '../../teams/DeferredTeamIdsProvider';
import MyTeamsDetail from '../../teams/screens/MyTeamsDetail';

const HomeDetail = () => {
  const teamIds = useDeferredTeamIds();
  const { value: id } = useCatalog(
    (catalog, now) => nextPromo(catalog, teamIds, now)?.id,
    [teamIds],
  );
  return id ? <PromotionScreen id={id} /> : <MyTeamsDetail />;
};

export default HomeDetail;
