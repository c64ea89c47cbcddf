import { View } from 'react-native';
import { useCatalog } from '../../../api/useCatalog';
import { placeInCard } from '../../../components/CardRow';
import CatalogGate from '../../../components/CatalogGate';
import Page from '../../../components/layout/Page';
import Screen from '../../../components/layout/Screen';
import Note from '../../../components/Note';
import TeamRow from '../../teams/components/TeamRow';
import DirectionsButton from '../components/DirectionsButton';
import { useStandFilter } from '../components/Stands';
import VenueGuide from '../components/VenueGuide';

const SKELETON = ['heading', 'controls', 'row', 'banner', 'banner'];

const VenueScreen = ({ id }) => {
  const standFilter = useStandFilter();
  const result = useCatalog(
    (catalog) => {
      const venue = catalog.venueWithGuide(id);
      return venue && { venue, teams: catalog.teams().filter((team) => team.venueId === id) };
    },
    [id],
  );

  return (
    <Screen title="Venue">
      <CatalogGate result={result} skeleton={SKELETON} lookingFor={{ noun: 'venue', id }}>
        {({ venue, teams }) => (
          <Page>
            <VenueGuide venue={venue} standFilter={standFilter}>
              <Note icon="map-marker" text={venue.city} />
              <DirectionsButton isPrimary venue={venue} />
              {teams.length > 0 && (
                <View>
                  {teams.map((team, index) => (
                    <TeamRow key={team.id} team={team} {...placeInCard(index, teams.length)} />
                  ))}
                </View>
              )}
            </VenueGuide>
          </Page>
        )}
      </CatalogGate>
    </Screen>
  );
};

export default VenueScreen;
