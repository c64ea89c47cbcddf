import { CACHE_SHOWN_FOR } from '../../api/catalogCache';
import { selectFollowedTeamIds } from '../teams/followsSlice';
import { planWidgets } from './planWidgets';
import { noticeSnapshot } from './snapshot';
import { NOTICES } from './widgetCards';

/** The step that makes the stored snapshot match the planner. */
export const createWidgetSync = ({ services: { clock, widgetStore }, cache, store }) => {
  const plan = (teamIds) =>
    cache.read((catalog) => {
      const now = clock.now();
      // A clock that has been set back must not stretch the timeline.
      const shownUntil = Math.min(cache.fetchedAt(), now) + CACHE_SHOWN_FOR;
      return planWidgets(catalog, { teamIds, now, deviceZone: clock.timezone(), shownUntil });
    });

  return async () => {
    const stored = await widgetStore.read().catch(() => null);
    const teamIds = selectFollowedTeamIds(store.getState());
    const snapshot = teamIds.length > 0 ? await plan(teamIds) : noticeSnapshot(NOTICES.noFollows);
    // With no catalog to read, the stored snapshot is the best there is, and it expires by itself.
    if (!snapshot) return;
    const text = JSON.stringify(snapshot);
    if (text !== stored) await widgetStore.write(text);
  };
};
