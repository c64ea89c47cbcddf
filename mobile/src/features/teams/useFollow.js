import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectFollow, teamFollowed, teamRemoved } from './followsSlice';

export const useFollow = (teamId) => {
  const { clock, haptics } = useServices();
  const dispatch = useDispatch();
  const isFollowed = useSelector((state) => selectFollow(state, teamId) !== undefined);

  const toggleFollow = () => {
    haptics.tick();
    dispatch((isFollowed ? teamRemoved : teamFollowed)({ teamId, now: clock.now() }));
  };

  return { isFollowed, toggleFollow };
};
