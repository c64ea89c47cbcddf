import { DAY } from '@firstfans/contract';
import { WIDGET_NAMES } from '@firstfans/mobile/src/services/widgetStore';
import { Colors, Fonts, Space } from '@firstfans/mobile/src/theme/theme';
import { useState, useSyncExternalStore } from 'react';
import { androidTree } from './androidTree';
import AndroidView from './AndroidView';
import { WIDGET_STATES } from './widgetStates';

/** In dp: the width of each widget, and the height of both. */
const SIZES = {
  Phone: { next: 170, week: 364, height: 170 },
  'Tall cells': { next: 130, week: 276, height: 220 },
  Smallest: { next: 110, week: 250, height: 110 },
  'Phone sideways': { next: 269, week: 554, height: 117 },
  Tablet: { next: 300, week: 620, height: 260 },
};
const SHOWN = { 'Your widgets': false, 'Every state': true };
const TEXT_SIZES = { '100%': 1, '130%': 1.3, '200%': 2 };
const DAYS_LATER = Array.from({ length: 9 }, (_, days) => days * DAY);

const useChoice = (label, options) => {
  const names = Object.keys(options);
  const [chosen, setChosen] = useState(names[0]);
  const control = (
    <label style={styles.choice}>
      {label}
      <select value={chosen} onChange={({ target }) => setChosen(target.value)}>
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
  return [options[chosen], control];
};

/** An Android home screen, drawn from the trees that the launcher would be given. */
const HomeScreenPage = ({ services: { clock, widgetStore }, openApp }) => {
  const text = useSyncExternalStore(widgetStore.subscribe, widgetStore.storedText);
  const [isEveryState, shownControl] = useChoice('Show', SHOWN);
  const [size, sizeControl] = useChoice('Widget size', SIZES);
  const [fontScale, textControl] = useChoice('Text size', TEXT_SIZES);
  const [wait, daysControl] = useChoice('Days later', DAYS_LATER);
  const states = isEveryState ? WIDGET_STATES : { 'Your widgets': { text, now: clock.now() } };

  return (
    <main style={styles.page}>
      <div style={styles.line}>
        {shownControl}
        {sizeControl}
        {textControl}
        {daysControl}
      </div>
      <div style={styles.line}>
        {Object.entries(states).map(([title, state]) => (
          <section key={title} aria-label={title}>
            <h2 style={styles.title}>{title}</h2>
            <div style={styles.line}>
              {Object.entries(WIDGET_NAMES).map(([kind, widgetName]) => {
                const box = { width: size[kind], height: size.height };
                const now = state.now + wait;
                const tree = androidTree({ ...state, ...box, now, widgetName, fontScale });
                return (
                  <div key={kind} role="group" aria-label={widgetName} style={box}>
                    <AndroidView tree={tree} onOpen={openApp} />
                  </div>
                );
              })}
            </div>
          </section>
        ))}
      </div>
    </main>
  );
};

const styles = {
  page: {
    flex: 1,
    padding: Space.md,
    overflow: 'auto',
    background: Colors.floating,
    color: Colors.textSoft,
    colorScheme: 'dark',
    font: `13px ${Fonts.regular}`,
  },
  line: { display: 'flex', flexWrap: 'wrap', gap: Space.lg },
  choice: { display: 'grid', gap: Space.xs },
  title: { font: `15px ${Fonts.semiBold}` },
};

export default HomeScreenPage;
