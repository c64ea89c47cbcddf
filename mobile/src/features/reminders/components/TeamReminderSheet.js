import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Page from '../../../components/layout/Page';
import Note from '../../../components/Note';
import Sheet from '../../../components/Sheet';
import { useServices } from '../../../services/ServicesContext';
import { selectFollow, teamBellChanged, teamFollowed } from '../../teams/followsSlice';
import { remindersSwitched, selectChoices } from '../remindersSlice';
import { useAskPermission } from '../useAskPermission';
import PermissionWarning from './PermissionWarning';
import SwitchRow from './SwitchRow';
import Warning from './Warning';

const TeamReminderSheet = ({ team: { id: teamId, name }, onClose }) => {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const askPermission = useAskPermission();
  const follow = useSelector((state) => selectFollow(state, teamId));
  const { isOn } = useSelector(selectChoices);
  const { bellOn = false, highlightedOnly = false, muted = false } = follow ?? {};

  const change = (setting) => (value) => dispatch(teamBellChanged({ teamId, [setting]: value }));

  const switchBell = (value) => {
    if (!follow) dispatch(teamFollowed({ teamId, now: clock.now() }));
    change('bellOn')(value);
    if (value) askPermission();
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <Page>
        <PermissionWarning isWanted={bellOn} />
        {!isOn && (
          <Warning
            text="All reminders are off in Reminder Settings."
            remedy="Turn them on"
            onPress={() => dispatch(remindersSwitched(true))}
          />
        )}
        <View>
          <SwitchRow
            isFirst
            title="Team reminders"
            detail="Around 9 a.m. on the day of each promo"
            isOn={bellOn}
            onChange={switchBell}
          />
          <SwitchRow
            title="Highlighted only"
            detail="Just the team's best promos"
            disabled={!follow}
            isOn={highlightedOnly}
            onChange={change('highlightedOnly')}
          />
          <SwitchRow
            isLast
            title="Mute"
            detail="Pause this team's reminders"
            disabled={!follow}
            isOn={muted}
            onChange={change('muted')}
          />
        </View>
        <Note
          text={
            follow
              ? '“Remind me” on a promo works even when muted.'
              : 'Turning reminders on also follows this team.'
          }
        />
      </Page>
    </Sheet>
  );
};

export default TeamReminderSheet;
