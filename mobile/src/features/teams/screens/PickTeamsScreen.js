import Screen from '../../../components/layout/Screen';
import TeamPicker from '../components/TeamPicker';

/** Fills a detail pane that has no team or promo to show yet. */
const PickTeamsScreen = () => (
  <Screen title="Pick your teams">
    <TeamPicker />
  </Screen>
);

export default PickTeamsScreen;
