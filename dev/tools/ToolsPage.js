import { SECOND } from '@firstfans/contract';
import { useEffect, useReducer, useState } from 'react';
import ClockTool from './ClockTool';
import FeedTool from './FeedTool';
import NotificationList from './NotificationList';
import PromoTool from './PromoTool';
import { styles } from './styles';
import Tool from './Tool';

const PERMISSIONS = { unasked: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };

/** What a phone and a curator would do to the app, done by hand. */
const ToolsPage = ({ services, openApp }) => {
  const { clock, catalogClient, reminderScheduler: scheduler } = services;
  const [, redraw] = useReducer((count) => count + 1, 0);
  const [outcome, setOutcome] = useState('');
  const [next] = scheduler.pending();

  useEffect(() => {
    const timer = setInterval(redraw, SECOND / 2);
    return () => clearInterval(timer);
  }, []);

  const act = async (done, action) => {
    try {
      await action();
      // To the app this is the fan coming back, when it refreshes and checks its reminders.
      clock.moveTo(clock.now());
      setOutcome(done);
    } catch (error) {
      setOutcome(`That failed: ${error.message}`);
    }
  };

  const setPermission = ({ target: { value } }) =>
    act(`Permission: ${PERMISSIONS[value]}.`, () => scheduler.setPermission(value));

  return (
    <main style={styles.page}>
      <p role="status" style={styles.outcome}>
        {outcome || 'These tools are part of the preview, not the app.'}
      </p>
      <div style={styles.grid}>
        <ClockTool clock={clock} nextAt={next?.fireAt} act={act} />
        <PromoTool catalogClient={catalogClient} firstId={next?.promotionId} act={act} />
        <Tool title="Notifications">
          <label style={styles.field}>
            Permission
            <select style={styles.control} value={scheduler.permission()} onChange={setPermission}>
              {Object.entries(PERMISSIONS).map(([value, name]) => (
                <option key={value} value={value}>
                  {name}
                </option>
              ))}
            </select>
          </label>
        </Tool>
        <FeedTool act={act} />
        <NotificationList
          title="Delivered"
          notifications={scheduler.delivered().toReversed()}
          zone={clock.timezone()}
          onOpen={openApp}
        />
        <NotificationList
          title="Pending"
          notifications={scheduler.pending()}
          zone={clock.timezone()}
        />
      </div>
    </main>
  );
};

export default ToolsPage;
