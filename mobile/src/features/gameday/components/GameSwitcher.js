import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCatalog } from '../../../api/useCatalog';
import CatalogGate from '../../../components/CatalogGate';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import PageList from '../../../components/layout/PageList';
import Strip from '../../../components/layout/Strip';
import Toolbar from '../../../components/layout/Toolbar';
import Sheet from '../../../components/Sheet';
import { ROWS } from '../../../components/Skeleton';
import { selectFollowedTeamIds } from '../../teams/followsSlice';
import { gameChosen } from '../gameDaySlice';
import { choiceOf, gameKey, upcomingGames } from '../gameRules';
import SwitcherRow from './SwitcherRow';

const GameSwitcher = ({ shownGame, onClose }) => {
  const dispatch = useDispatch();
  const teamIds = useSelector(selectFollowedTeamIds);
  const [teamId, setTeamId] = useState();
  const [showsAway, setShowsAway] = useState(!shownGame?.isHome);
  const result = useCatalog(
    (catalog, now) => ({
      teams: teamIds.flatMap((id) => catalog.team(id) ?? []),
      games: upcomingGames(catalog, teamId ? [teamId] : teamIds, now).filter(
        (game) => showsAway || game.isHome,
      ),
    }),
    [teamIds, teamId, showsAway],
  );

  const choose = (game) => {
    dispatch(gameChosen(choiceOf(game)));
    onClose();
  };

  const renderRow = (game, place) => (
    <SwitcherRow
      game={game}
      isSelected={shownGame && gameKey(game) === gameKey(shownGame)}
      onChoose={choose}
      {...place}
    />
  );

  const renderTeamChip = ({ id, name }) => (
    <Chip
      key={id ?? ''}
      role="radio"
      title={name}
      isOn={id === teamId}
      onPress={() => setTeamId(id)}
    />
  );

  return (
    <Sheet isTall title="Switch game" onClose={onClose}>
      <CatalogGate result={result} skeleton={ROWS}>
        {({ teams, games }) => (
          <>
            <Toolbar>
              <Strip>
                <Chip
                  icon="bus"
                  title="Away games"
                  isOn={showsAway}
                  onPress={() => setShowsAway(!showsAway)}
                />
                {teams.length > 1 && [{ name: 'All teams' }, ...teams].map(renderTeamChip)}
              </Strip>
            </Toolbar>
            <PageList
              key={teamId}
              initialNumToRender={9}
              sections={[{ key: 'games', data: games, renderRow }]}
              empty={
                <EmptyState
                  icon="calendar-blank-outline"
                  title="No games to show"
                  message={
                    showsAway
                      ? "They'll show once the schedule is out."
                      : 'Turn on away games to see more.'
                  }
                />
              }
            />
          </>
        )}
      </CatalogGate>
    </Sheet>
  );
};

export default GameSwitcher;
