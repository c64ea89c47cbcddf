import { fixtureIdOf, teamsOf } from '../planning/games/fixtures.js';
import { zoneOf } from '../planning/references.js';
import { clockOf } from '../planning/when.js';
import { quote } from './wording.js';

const whenOf = (record, records) =>
  [record.date, clockOf(record.startUtc, zoneOf(record, records))].filter(Boolean).join(' ');

/** One line by which the curator knows a record, ending with the id that sheets use for it. */
export const describeRecord = (kind, record, records) => {
  if (kind === 'games') {
    const [home, away] = teamsOf([record], records);
    return `${whenOf(record, records)} ${away.name} at ${home.name} [${fixtureIdOf(record)}]`;
  }
  if (kind === 'promotions') {
    const team = records.teams.get(record.teamId);
    return `${whenOf(record, records)} ${team.name} ${quote(record.title)} [${record.id}]`;
  }
  return `${record.name ?? quote(record.title)} [${record.id}]`;
};
