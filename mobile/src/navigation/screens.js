import CityScreen from '../features/discover/screens/CityScreen';
import CollectionScreen from '../features/discover/screens/CollectionScreen';
import DiscoverScreen from '../features/discover/screens/DiscoverScreen';
import GameDayScreen from '../features/gameday/screens/GameDayScreen';
import HomeDetail from '../features/home/screens/HomeDetail';
import HomeScreen from '../features/home/screens/HomeScreen';
import PromotionScreen from '../features/promotions/screens/PromotionScreen';
import RemindersScreen from '../features/reminders/screens/RemindersScreen';
import MyTeamsDetail from '../features/teams/screens/MyTeamsDetail';
import MyTeamsScreen from '../features/teams/screens/MyTeamsScreen';
import TeamScreen from '../features/teams/screens/TeamScreen';
import VenueScreen from '../features/venues/screens/VenueScreen';
import WidgetsScreen from '../features/widgets/screens/WidgetsScreen';

/** A root with a `DefaultDetail` splits in two panes, and shows that until the fan picks a row. */
export const ROOT_SCREENS = {
  Home: { Root: HomeScreen, DefaultDetail: HomeDetail },
  Discover: { Root: DiscoverScreen, DefaultDetail: CollectionScreen },
  MyTeams: { Root: MyTeamsScreen, DefaultDetail: MyTeamsDetail },
  GameDay: { Root: GameDayScreen },
};

/** Every tab's stack has these. A screen takes its route's params as props. */
export const DETAIL_SCREENS = {
  Promotion: PromotionScreen,
  Team: TeamScreen,
  Venue: VenueScreen,
  Collection: CollectionScreen,
  City: CityScreen,
  Reminders: RemindersScreen,
  Widgets: WidgetsScreen,
};
