import CatalogGate from '../../../components/CatalogGate';
import IconButton from '../../../components/IconButton';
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

  return (
    <Screen title="My Teams" actions={actions}>
      <CatalogGate result={result} skeleton={['tiles', 'tiles']}>
        {(followed) => (
          <PageList
            sections={[tileSection([...followed, ADD_TILE], grid, renderTile)]}
            initialNumToRender={6}
            footer={
              <Note
                text={
                  followed.length > 0
                    ? 'Press and hold a team to remove it.'
                    : 'Teams you follow show here with their next promo.'
                }
              />
            }
          />
        )}
      </CatalogGate>
    </Screen>
  );
};

export default MyTeamsScreen;
