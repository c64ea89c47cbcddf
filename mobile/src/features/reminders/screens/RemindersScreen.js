import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useCatalog } from '../../../api/useCatalog';
import CatalogGate from '../../../components/CatalogGate';
import PageList from '../../../components/layout/PageList';
import { useOpen } from '../../../components/layout/Pane';
import Screen from '../../../components/layout/Screen';
import LinkRow from '../../../components/LinkRow';
import Note from '../../../components/Note';
import { ROWS } from '../../../components/Skeleton';
import { selectFollowedTeamIds } from '../../teams/followsSlice';
import PermissionWarning from '../components/PermissionWarning';
import SwitchRow from '../components/SwitchRow';
import TeamBellRow from '../components/TeamBellRow';
import TeamReminderSheet from '../components/TeamReminderSheet';
import { selectPermission } from '../permissionSlice';
import { remindersSwitched, selectChoices } from '../remindersSlice';

const PERMISSION_NOTES = {
  granted: { icon: 'check-circle-outline', text: 'Notifications are allowed.' },
  unasked: { text: "Notifications aren't set up yet. You're asked at your first reminder." },
};

const RemindersScreen = () => {
  const open = useOpen();
  const dispatch = useDispatch();
  const [openTeam, setOpenTeam] = useState();
  const { isOn, bells, requests } = useSelector(selectChoices);
  const permission = useSelector(selectPermission);
  const teamIds = useSelector(selectFollowedTeamIds);
  const teams = useCatalog((catalog) => teamIds.flatMap((id) => catalog.team(id) ?? []), [teamIds]);

  const header = (
    <>
      <SwitchRow
        isFirst
        isLast
        title="All reminders"
        detail={isOn ? 'Around 9 a.m. on promo days' : 'Silenced. Your choices are kept.'}
        isOn={isOn}
        onChange={(value) => dispatch(remindersSwitched(value))}
      />
      {permission in PERMISSION_NOTES && <Note {...PERMISSION_NOTES[permission]} />}
      <PermissionWarning isWanted={bells.length + requests.length > 0} />
    </>
  );

  const empty = (
    <CatalogGate result={teams} skeleton={ROWS}>
      {() => (
        <LinkRow
          icon="star-outline"
          title="Follow a team"
          detail="Each team you follow gets its own bell here."
          onPress={() => open('Discover')}
        />
      )}
    </CatalogGate>
  );

  const renderRow = (team, place) => (
    <TeamBellRow team={team} {...place} onPress={() => setOpenTeam(team)} />
  );

  return (
    <Screen title="Reminder Settings">
      <PageList
        header={header}
        empty={empty}
        sections={[{ key: 'teams', title: 'Your teams', data: teams.value ?? [], renderRow }]}
      />
      {openTeam && <TeamReminderSheet team={openTeam} onClose={() => setOpenTeam(undefined)} />}
    </Screen>
  );
};

export default RemindersScreen;
