import { useCatalog } from '../../api/useCatalog';
import { useDeviceZone } from '../../services/ClockProvider';
import { useDeferredTeamIds } from '../teams/DeferredTeamIdsProvider';
import { planWidgets } from './planWidgets';
import { NOTICES } from './widgetCards';

/** What the widgets show right now, or undefined while that is being read. */
export const useWidgetEntry = () => {
  const teamIds = useDeferredTeamIds();
  const deviceZone = useDeviceZone();
  const { status, value } = useCatalog(
    (catalog, now) =>
      planWidgets(catalog, { teamIds, now, deviceZone, shownUntil: now }).entries[0],
    [teamIds, deviceZone],
  );
  if (teamIds.length === 0) return { next: NOTICES.noFollows };
  return status === 'absent' ? { next: NOTICES.outOfDate } : value;
};
