import { StyleSheet, View } from 'react-native';
import DeferredMount from '../../../components/DeferredMount';
import Page from '../../../components/layout/Page';
import { PaneProvider, usePane } from '../../../components/layout/Pane';
import { useLayout } from '../../../components/layout/useLayout';
import { useStandFilter } from '../../venues/components/Stands';
import VenueGuide from '../../venues/components/VenueGuide';
import Checklist from './Checklist';
import GameTicket from './GameTicket';
import TripActions from './TripActions';

/** The plan and the venue guide. The plan keeps its place in the tree in one pane or two. */
const Trip = ({ trip, notice }) => {
  const { hasTwoPanes, isShort, gutter } = useLayout();
  const { width } = usePane();
  const guide = <VenueGuide venue={trip.venue} standFilter={useStandFilter()} />;
  const pane = hasTwoPanes ? { width: (width - gutter) / 2, gutter: gutter / 2 } : { width };

  const ticketAndActions = [
    <GameTicket key="ticket" trip={trip} />,
    <TripActions key="actions" trip={trip} />,
  ];

  return (
    <View style={[styles.panes, hasTwoPanes && { paddingHorizontal: pane.gutter }]}>
      <PaneProvider {...pane}>
        <View style={styles.pane}>
          <Page>
            {notice}
            {isShort ? ticketAndActions.reverse() : ticketAndActions}
            <Checklist trip={trip} />
            {!hasTwoPanes && <DeferredMount>{guide}</DeferredMount>}
          </Page>
        </View>
        {hasTwoPanes && (
          <View style={styles.pane}>
            <Page>{guide}</Page>
          </View>
        )}
      </PaneProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
});

export default Trip;
