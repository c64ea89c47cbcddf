import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCatalog } from '../../../api/useCatalog';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { removalFinished, selectRemovedFollows, teamFollowed, undoTimeLeft } from '../followsSlice';

const UndoRemoval = ({ follow }) => {
  const { teamId } = follow;
  const { clock } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const name = useCatalog((catalog) => catalog.team(teamId)?.name, [teamId]).value ?? 'a team';

  useEffect(() => {
    const finish = () => dispatch(removalFinished({ teamId }));
    const timeLeft = undoTimeLeft(follow, clock.now());
    if (timeLeft === 0) {
      finish();
      return undefined;
    }
    const undo = () => dispatch(teamFollowed({ teamId, now: clock.now() }));
    const hideToast = showToast({
      message: `Removed ${name}`,
      action: { title: 'Undo', onPress: undo },
      isLasting: true,
    });
    const timer = setTimeout(finish, timeLeft);
    return () => {
      clearTimeout(timer);
      hideToast();
    };
  }, [follow, teamId, name, clock, dispatch, showToast]);

  return null;
};

/** Offers Undo for each removal, timed from its stored `removedAt` so that a restart changes nothing. */
const UndoRemovals = () =>
  useSelector(selectRemovedFollows).map((follow) => (
    <UndoRemoval key={follow.teamId} follow={follow} />
  ));

export default UndoRemovals;
