import BrandPane from '../../../components/BrandPane';
import { useFollowedTeams } from '../useFollowedTeams';
import PickTeamsScreen from './PickTeamsScreen';
import TeamScreen from './TeamScreen';

const MyTeamsDetail = () => {
  const { status, value: followed } = useFollowedTeams();
  if (status !== 'ready') return <BrandPane />;
  return followed.length > 0 ? <TeamScreen id={followed[0].id} /> : <PickTeamsScreen />;
};

export default MyTeamsDetail;
