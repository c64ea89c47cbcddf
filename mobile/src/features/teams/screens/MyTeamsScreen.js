import Button from '../../../components/Button';
import CatalogGate from '../../../components/CatalogGate';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/layout/Page';
import PageList from '../../../components/layout/PageList';
import { useGrid, useOpen, useSelectedId } from '../../../components/layout/Pane';
import Screen from '../../../components/layout/Screen';
import { tileSection } from '../../../components/layout/tileSection';
import Note from '../../../components/Note';
import AddTeamTile from '../components/AddTeamTile';
import TeamTile from '../components/TeamTile';
import { useFollowedTeams } from '../useFollowedTeams';

const ADD_TILE = { id: '' };

const MyTeamsScreen = () => {
  const open = useOpen();
  const grid = useGrid();
  const result = useFollowedTeams();
  const selectedId = useSelectedId('Team', result.value?.[0]?.id);

  const renderTile = ({ id, team, promo }) =>
    team ? <TeamTile team={team} promo={promo} isSelected={id === selectedId} /> : <AddTeamTile />;

  const actions = (
    <>
      <IconButton icon="widgets-outline" label="Widgets" onPress={() => open('Widgets')} />
      <IconButton
        icon="bell-cog-outline"
        label="Reminder Settings"
        onPress={() => open('Reminders')}
      />
    </>
  );

  const noTeams = (
    <Page>
      <EmptyState
        icon="star-outline"
        title="No teams yet"
        message="Each team you follow gets a tile here, with its next promo."
      >
        <Button isPrimary title="Add a team" onPress={() => open('Discover')} />
      </EmptyState>
    </Page>
  );

  return (
    <Screen title="My Teams" actions={actions}>
      <CatalogGate result={result} skeleton={['tiles', 'tiles']}>
        {(followed) =>
          followed.length === 0 ? (
            noTeams
          ) : (
            <PageList
              sections={[tileSection([...followed, ADD_TILE], grid, renderTile)]}
              initialNumToRender={6}
              footer={<Note text="Press and hold a team to remove it." />}
            />
          )
        }
      </CatalogGate>
    </Screen>
  );
};

export default MyTeamsScreen;
