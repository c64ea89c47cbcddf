import { DAY, HOUR, venueInstant } from '@firstfans/contract';
import { controlServer } from '../preview/controlServer';
import { momentText } from './momentText';
import { styles } from './styles';
import Tool from './Tool';

/** Moves the clocks of app and server together. `nextAt` is when the next reminder fires. */
const ClockTool = ({ clock, nextAt, act }) => {
  const zone = clock.timezone();
  const moveTo = (now) =>
    act(`Moved the clock to ${momentText(now, zone)}.`, async () => {
      await controlServer('clock', { now });
      clock.moveTo(now);
    });
  const moveToTyped = (form) => moveTo(venueInstant(...form.get('time').split('T'), zone));

  return (
    <Tool title="Clock" aside={momentText(clock.now(), zone)}>
      <button style={styles.control} onClick={() => moveTo(clock.now() + HOUR)}>
        +1 hour
      </button>
      <button style={styles.control} onClick={() => moveTo(clock.now() + DAY)}>
        +1 day
      </button>
      <button style={styles.control} disabled={!nextAt} onClick={() => moveTo(nextAt)}>
        To the next reminder
      </button>
      <form style={styles.line} action={moveToTyped}>
        <label style={styles.field}>
          Date and time
          <input
            required
            name="time"
            type="datetime-local"
            min="2000-01-01T00:00"
            max="2099-12-31T23:59"
            style={styles.control}
          />
        </label>
        <button style={styles.control}>Set the clock</button>
      </form>
    </Tool>
  );
};

export default ClockTool;
