import Button from '../../../components/Button';
import CatalogGate from '../../../components/CatalogGate';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/layout/Page';
import { useOpen } from '../../../components/layout/Pane';
import Screen from '../../../components/layout/Screen';
import { ROWS } from '../../../components/Skeleton';
import Wordmark from '../../../components/Wordmark';
import { FOLLOW_PROMPT } from '../../promotions/promoText';
import HomeFeed from '../components/HomeFeed';
import { useHome } from '../useHome';

const SKELETON = ['ticket', 'heading', ...ROWS];

const HomeScreen = () => {
  const open = useOpen();
  const openDiscover = () => open('Discover');

  const followPrompt = (
    <Page>
      <EmptyState
        icon="star-outline"
        title={FOLLOW_PROMPT}
        message="Its giveaways and theme nights will line up here, soonest first."
      >
        <Button isPrimary title="Find a team" onPress={openDiscover} />
      </EmptyState>
    </Page>
  );

  return (
    <Screen
      title={<Wordmark />}
      actions={<IconButton icon="magnify" label="Search" onPress={openDiscover} />}
    >
      <CatalogGate result={useHome()} skeleton={SKELETON}>
        {(home) => (home ? <HomeFeed {...home} /> : followPrompt)}
      </CatalogGate>
    </Screen>
  );
};

export default HomeScreen;
