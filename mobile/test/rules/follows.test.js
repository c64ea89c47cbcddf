import follows, {
  removalFinished,
  teamBellChanged,
  teamFollowed,
  teamRemoved,
  undoTimeLeft,
} from '../../src/features/teams/followsSlice';
import { NOW } from '../support/smallCatalog';

const teamId = 'bulls';
const REMOVED = [
  teamFollowed({ teamId, now: NOW - 60_000 }),
  teamBellChanged({ teamId, bellOn: true }),
  teamRemoved({ teamId, now: NOW }),
].reduce(follows, undefined);

test('undo within five seconds brings back the reminder settings, for good', () => {
  const undone = follows(REMOVED, teamFollowed({ teamId, now: NOW + 4999 }));
  expect(follows(undone, removalFinished({ teamId })).teams).toEqual([
    {
      teamId,
      followedAt: '2027-01-13T20:27:00.000Z',
      bellOn: true,
      highlightedOnly: false,
      muted: false,
    },
  ]);
});

test('following again after the window starts from scratch', () => {
  expect(follows(REMOVED, teamFollowed({ teamId, now: NOW + 5000 })).teams).toMatchObject([
    { bellOn: false },
  ]);
});

test('a clock set back ends the window', () => {
  expect([-1, 0, 2000, 9000].map((later) => undoTimeLeft(REMOVED.teams[0], NOW + later))).toEqual([
    0, 5000, 3000, 0,
  ]);
});
