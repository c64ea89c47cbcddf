import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { foldText, HOUR, recordProblem, zoneOffset } from '@firstfans/contract';

const directory = JSON.parse(readFileSync(new URL('../../data/directory.json', import.meta.url)));
const { venues, teams } = directory;

const repeats = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const namesOf = (record) => [record.name, ...(record.aliases ?? [])].map(foldText);
const idsNamed = (records, name) =>
  records.filter((record) => namesOf(record).includes(foldText(name))).map(({ id }) => id);
const mlbId = (record) => record.externalRefs?.find(({ provider }) => provider === 'mlb')?.id;
const homeOf = (team) => venues.find(({ id }) => id === team.venueId);

test('every record is sound, under a readable id of its own', () => {
  for (const [kind, records] of Object.entries(directory)) {
    for (const record of records) {
      assert.equal(recordProblem(kind, record), undefined, record.id);
      assert.match(record.id, /^[a-z0-9]+(-[a-z0-9]+)*$/);
    }
    assert.deepEqual(repeats(records.map(({ id }) => id)), []);
  }
});

test('every league is complete', () => {
  const counts = {};
  for (const { league, sport } of teams) {
    counts[`${league} ${sport}`] = (counts[`${league} ${sport}`] ?? 0) + 1;
  }
  assert.deepEqual(counts, {
    'MLB baseball': 30,
    'NBA basketball': 30,
    'NFL football': 32,
    'NHL hockey': 32,
    'MLS soccer': 30,
    'WNBA basketball': 15,
    'NWSL soccer': 16,
  });
});

test('every team has a home, a monogram and a nickname', () => {
  for (const team of teams) {
    assert.ok(homeOf(team) && team.color && team.aliases[0], team.id);
    assert.match(team.abbreviation, /^[A-Z]{2,4}$/);
  }
});

test('a name means one venue, and one team of a league', () => {
  assert.deepEqual(repeats(venues.flatMap(namesOf)), []);
  const teamNames = teams.flatMap((team) => namesOf(team).map((name) => `${team.league} ${name}`));
  assert.deepEqual(repeats(teamNames), []);
  for (const team of teams) assert.deepEqual(idsNamed(teams, team.name), [team.id]);
});

test('former names and neutral sites are known', () => {
  assert.deepEqual(idsNamed(teams, 'Oakland Athletics'), ['mlb-athletics']);
  assert.deepEqual(idsNamed(teams, 'Utah Hockey Club'), ['nhl-utah-mammoth']);
  assert.deepEqual(idsNamed(venues, 'Minute Maid Park'), ['daikin-park']);
  assert.deepEqual(idsNamed(venues, 'Mexico City Arena'), ['arena-cdmx']);
});

test('MLB teams and their parks carry distinct Stats API ids', () => {
  for (const team of teams.filter(({ league }) => league === 'MLB')) {
    assert.match(mlbId(team), /^\d+$/);
    assert.match(mlbId(homeOf(team)), /^\d+$/);
  }
  for (const records of [teams, venues]) {
    assert.deepEqual(repeats(records.map(mlbId).filter(Boolean)), []);
  }
});

test('each time zone fits its longitude', () => {
  const midwinter = Date.UTC(2025, 0, 15);
  for (const { id, lng, timezone } of venues) {
    const hoursFromSunTime = zoneOffset(midwinter, timezone) / HOUR - lng / 15;
    assert.ok(hoursFromSunTime > -0.5 && hoursFromSunTime < 1, id);
  }
});

test('it claims no venue guide, image or partner link', () => {
  for (const venue of venues) {
    assert.deepEqual([venue.checked, venue.parkingLots, venue.stands], [false, [], []], venue.id);
    assert.equal(venue.bagPolicy ?? venue.parking ?? venue.accessibility, undefined, venue.id);
  }
  for (const team of teams) {
    assert.equal(team.imageUrl ?? team.ticketsUrl ?? team.gearUrl, undefined, team.id);
  }
});
