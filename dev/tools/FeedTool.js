import { controlServer } from '../preview/controlServer';
import { FEED_FAULTS } from '../server/feedFaults';
import { styles } from './styles';
import Tool from './Tool';

const FeedTool = ({ act }) => {
  const setFault = (done, fault) => () => act(done, () => controlServer('feed', { fault }));
  return (
    <Tool title="Feed">
      {Object.keys(FEED_FAULTS).map((fault) => (
        <button
          key={fault}
          style={styles.control}
          onClick={setFault(`Broke the feed: ${fault}.`, fault)}
        >
          Break: {fault}
        </button>
      ))}
      <button style={styles.control} onClick={setFault('Mended the feed.')}>
        Mend the feed
      </button>
    </Tool>
  );
};

export default FeedTool;
