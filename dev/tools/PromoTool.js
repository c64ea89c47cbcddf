import { addDays, compareText, DAY, toIso } from '@firstfans/contract';
import { dayText } from '@firstfans/mobile/src/utils/dateText';
import { dotted } from '@firstfans/mobile/src/utils/text';
import { useEffect, useState } from 'react';
import { controlServer } from '../preview/controlServer';
import { styles } from './styles';
import Tool from './Tool';

// A moved promo leaves its game, which stays on its own day.
const moved = (days) => (promotion) => ({
  status: 'changed',
  gameId: undefined,
  date: addDays(promotion.date, days),
  startUtc: promotion.startUtc && toIso(Date.parse(promotion.startUtc) + days * DAY),
});

const EDITS = {
  'Cancel it': () => ({ status: 'cancelled' }),
  'Reinstate it': () => ({ status: 'changed' }),
  'A day earlier': moved(-1),
  'A day later': moved(1),
};

const nameOf = ({ date, title, status }) => dotted(dayText(date), title, status);

const Picker = ({ label, records, chosenId, nameOf, onChoose }) => (
  <label style={styles.field}>
    {label}
    <select
      style={styles.control}
      value={chosenId}
      onChange={({ target }) => onChoose(target.value)}
    >
      {records.map((record) => (
        <option key={record.id} value={record.id}>
          {nameOf(record)}
        </option>
      ))}
    </select>
  </label>
);

/** Edits a promo on the fake server, as a curator would. It starts on the one with `firstId`. */
const PromoTool = ({ catalogClient, firstId, act }) => {
  const [catalog, setCatalog] = useState();
  const [id, setId] = useState(firstId);
  const [attempts, setAttempts] = useState(0);

  useEffect(() => {
    catalogClient.fetchCatalog().then(setCatalog, () => setCatalog(undefined));
  }, [catalogClient, attempts]);

  if (!catalog?.promotions.length) {
    return (
      <Tool title="Promo" aside="The feed has sent none">
        <button style={styles.control} onClick={() => setAttempts(attempts + 1)}>
          Load again
        </button>
      </Tool>
    );
  }

  const { promotions } = catalog;
  const promotion = promotions.find((each) => each.id === id) ?? promotions[0];
  const byTeam = Map.groupBy(promotions, ({ teamId }) => teamId);
  const promotionsOf = (teamId) => byTeam.get(teamId).sort((a, b) => compareText(a.date, b.date));
  const teams = catalog.teams
    .filter((team) => byTeam.has(team.id))
    .sort((a, b) => compareText(a.name, b.name));

  const edit = (fieldsFor) => () => {
    const edited = { ...promotion, ...fieldsFor(promotion) };
    act(`Published: ${nameOf(edited)}.`, async () => {
      await controlServer('promotion', edited);
      setCatalog({
        ...catalog,
        promotions: promotions.with(promotions.indexOf(promotion), edited),
      });
    });
  };

  return (
    <Tool title="Promo">
      <Picker
        label="Team"
        records={teams}
        chosenId={promotion.teamId}
        nameOf={({ name }) => name}
        onChoose={(teamId) => setId(promotionsOf(teamId)[0].id)}
      />
      <Picker
        label="Promotion"
        records={promotionsOf(promotion.teamId)}
        chosenId={promotion.id}
        nameOf={nameOf}
        onChoose={setId}
      />
      <div style={styles.line}>
        {Object.entries(EDITS).map(([title, fieldsFor]) => (
          <button key={title} style={styles.control} onClick={edit(fieldsFor)}>
            {title}
          </button>
        ))}
      </div>
    </Tool>
  );
};

export default PromoTool;
