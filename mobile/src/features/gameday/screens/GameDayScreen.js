import { useState } from 'react';
import Button from '../../../components/Button';
import CatalogGate from '../../../components/CatalogGate';
import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/layout/Page';
import { PaneProvider, useOpen, usePane } from '../../../components/layout/Pane';
import Screen from '../../../components/layout/Screen';
import { useLayout } from '../../../components/layout/useLayout';
import ChoiceNotice from '../components/ChoiceNotice';
import GameSwitcher from '../components/GameSwitcher';
import Trip from '../components/Trip';
import { gameKey } from '../gameRules';
import { useGameDay } from '../useGameDay';

const SKELETON = ['countdown', 'controls', 'heading', 'row', 'row', 'row'];

const GameDayScreen = () => {
  const open = useOpen();
  const { width } = usePane();
  const { hasTwoPanes } = useLayout();
  const result = useGameDay();
  const [isSwitching, setSwitching] = useState(false);
  const { trip, hasGames, isNext, setback } = result.value ?? {};
  const startSwitching = () => setSwitching(true);
  const notice = <ChoiceNotice setback={setback} isNext={isNext} />;

  const noGame = (
    <Page>
      {notice}
      <EmptyState
        icon="stadium-variant"
        title="No upcoming home games."
        message={
          hasGames
            ? 'Your teams are on the road. You can still plan a trip to see them.'
            : 'When a team you follow has one, its countdown and checklist show here.'
        }
      >
        {hasGames ? (
          <Button isPrimary title="See away games" onPress={startSwitching} />
        ) : (
          <Button isPrimary title="Find a team" onPress={() => open('Discover')} />
        )}
      </EmptyState>
    </Page>
  );

  return (
    <PaneProvider width={width} isFullWidth={hasTwoPanes}>
      <Screen
        title="Game Day"
        actions={
          hasGames && <Button icon="swap-horizontal" title="Switch game" onPress={startSwitching} />
        }
      >
        <CatalogGate result={result} skeleton={hasTwoPanes ? ['panes', 'panes'] : SKELETON}>
          {() => (trip ? <Trip key={gameKey(trip.game)} trip={trip} notice={notice} /> : noGame)}
        </CatalogGate>
        {isSwitching && <GameSwitcher shownGame={trip?.game} onClose={() => setSwitching(false)} />}
      </Screen>
    </PaneProvider>
  );
};

export default GameDayScreen;
