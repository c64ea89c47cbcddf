import IconButton from '../../../components/IconButton';
import { useFollow } from '../useFollow';

const FollowStar = ({ team, isBare }) => {
  const { isFollowed, toggleFollow } = useFollow(team.id);
  return (
    <IconButton
      isBare={isBare}
      isActive={isFollowed}
      icon={isFollowed ? 'star' : 'star-outline'}
      label={`${isFollowed ? 'Unfollow' : 'Follow'} ${team.name}`}
      onPress={toggleFollow}
    />
  );
};

export default FollowStar;
