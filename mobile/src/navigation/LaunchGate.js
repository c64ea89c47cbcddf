import { useEffect, useState } from 'react';
import BrandPane from '../components/BrandPane';
import { followMotionSetting } from '../components/motion';
import Trouble from '../components/Trouble';
import { useServices } from '../services/ServicesContext';
import { openRuntime } from '../store/runtime';
import { createLinkInbox } from './linkInbox';

/** Draws `children(runtime, inbox)` once the fan's state is read, however long that takes. */
const LaunchGate = ({ children }) => {
  const services = useServices();
  const [inbox] = useState(() => createLinkInbox(services.incomingLinks));
  const [runtime, setRuntime] = useState();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => followMotionSetting(), []);
  useEffect(() => inbox.listen(), [inbox]);
  useEffect(() => {
    if (!hasFailed) openRuntime(services).then(setRuntime, () => setFailed(true));
  }, [services, hasFailed]);

  if (runtime) return children(runtime, inbox);
  if (hasFailed) {
    return (
      <Trouble
        title="Couldn't open your teams"
        message="This device's storage didn't answer. Nothing has been lost."
        onRetry={() => setFailed(false)}
      />
    );
  }
  return <BrandPane />;
};

export default LaunchGate;
