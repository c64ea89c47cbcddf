import { addDays, toIso } from '@firstfans/contract';
import { createMemoryScheduler } from '@firstfans/dev/standIns/memoryScheduler';
import { aPromotion, aTeam, aVenue } from '../../../test/support/records';
import { selectReminderLog } from '../../src/features/reminders/reminderLogSlice';
import { reminderOutlook } from '../../src/features/reminders/reminderOutlook';
import { reminderRequested, selectChoices } from '../../src/features/reminders/remindersSlice';
import { teamBellChanged, teamFollowed } from '../../src/features/teams/followsSlice';
import { openRuntime } from '../../src/store/runtime';
import { createSignal } from '../../src/utils/createSignal';
import { NOW, SMALL_CATALOG } from '../support/smallCatalog';
import { createTestFeed } from '../support/testFeed';
import { createTestStorage } from '../support/testStorage';

export const NINE_TOMORROW = '2027-01-14T15:00:00.000Z';

/** A time of day in Chicago on the day of the bobblehead game. */
export const gameDayAt = (clock) => Date.parse(`2027-01-14T${clock}-06:00`);

/** Each team has `perGame` promos a day from January 14, of which "…-0" is highlighted. */
export const busyCatalog = ({ teams, days, perGame }) => {
  const upTo = (length) => Array.from({ length }, (_, index) => index);
  const promosOn = (team, day) =>
    upTo(perGame).map((at) =>
      aPromotion({
        id: `t${team}-d${day}-${at}`,
        teamId: `t${team}`,
        date: addDays('2027-01-14', day),
        highlighted: at === 0,
      }),
    );
  return {
    venues: [aVenue()],
    teams: upTo(teams).map((team) => aTeam({ id: `t${team}` })),
    promotions: upTo(teams).flatMap((team) => upTo(days).flatMap((day) => promosOn(team, day))),
  };
};

/** What the promo's page says of its reminder. */
export const pageText = (rig, id) =>
  rig.app.cache.read((catalog) => {
    const choices = selectChoices(rig.app.store.getState());
    const fan = {
      choices,
      log: rig.log(),
      permission: rig.phone.permission(),
      deviceZone: rig.zone,
    };
    return reminderOutlook(catalog.promo(id), fan, rig.now).text;
  });

// Nothing here waits on a timer, so the app is at rest after one turn of the event loop.
const rest = () => new Promise(setImmediate);

/**
 * The app without its screens, on a phone that outlives it. Each call to storage or the scheduler
 * first awaits `rig.gate({ type })`, and `rig.calls` names those made to the scheduler.
 */
export const launchRig = async ({ catalog = SMALL_CATALOG, now = NOW } = {}) => {
  const fanDisk = new Map();
  let running;

  const start = () => {
    const clock = { ...createSignal(), now: () => rig.now, timezone: () => rig.zone };
    running = clock;
    const whileRunning = () => running === clock || new Promise(() => {});
    const gate = async (call) => {
      await whileRunning();
      await rig.gate(call);
      await whileRunning();
    };
    const gated = ([type, method]) => [
      type,
      async (...values) => {
        await gate({ type });
        rig.calls.push(type);
        return method(...values);
      },
    ];
    return openRuntime({
      clock,
      catalogClient: rig.feed,
      fanStorage: createTestStorage(fanDisk, gate),
      cacheStorage: createTestStorage(rig.cacheDisk, () => {}),
      reminderScheduler: Object.fromEntries(Object.entries(rig.phone).map(gated)),
      widgetStore: { read: async () => null, write: async () => {} },
    });
  };

  const rig = {
    now,
    zone: 'America/Chicago',
    cacheDisk: new Map(),
    calls: [],
    gate: () => {},
    stop: () => {
      running = undefined;
    },
    restart: async () => {
      rig.app = await start();
      await rest();
    },
    comeBack: () => {
      running?.emit();
      return rest();
    },
    refresh: () => rig.app.cache.refresh().then(rest),
    retrySave: () => rig.app.save().then(rest),
    edit: (...change) => {
      rig.feed.edit(...change);
      return rig.refresh();
    },
    act: (...actions) => {
      actions.forEach((action) => rig.app.store.dispatch(action));
      return rest();
    },
    ringBells: (...teamIds) =>
      rig.act(
        ...teamIds.flatMap((teamId) => [
          teamFollowed({ teamId, now: rig.now }),
          teamBellChanged({ teamId, bellOn: true }),
        ]),
      ),
    remindMe: (promotionId) =>
      rig.act(
        reminderRequested({
          ...rig.feed.find('promotions', promotionId),
          promotionId,
          now: rig.now,
        }),
      ),
    log: () => selectReminderLog(rig.app.store.getState()),
    pending: () =>
      Object.fromEntries(
        rig.phone.pending().map(({ promotionId, fireAt }) => [promotionId, toIso(fireAt)]),
      ),
    delivered: () => rig.phone.delivered().map(({ promotionId }) => promotionId),
  };
  rig.feed = createTestFeed(() => rig.now, catalog);
  rig.phone = createMemoryScheduler({ clock: { now: () => rig.now } });
  rig.phone.setPermission('granted');
  await rig.restart();
  await rig.refresh();
  return rig;
};
