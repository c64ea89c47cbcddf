import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../../api/useRefresh';
import Screen from '../../../components/layout/Screen';
import Toolbar from '../../../components/layout/Toolbar';
import Note from '../../../components/Note';
import SearchField from '../../../components/SearchField';
import Browse from '../components/Browse';
import SearchResults from '../components/SearchResults';
import { discoverChanged, selectDiscover } from '../discoverSlice';
import { isSearchable } from '../useSearch';

const DiscoverScreen = () => {
  const dispatch = useDispatch();
  const typed = useSelector((state) => selectDiscover(state).typed);
  const isOnline = useIsOnline();

  return (
    <Screen title="Discover">
      <Toolbar>
        <SearchField
          label="Search"
          placeholder="Team, giveaway, city or venue"
          editable={isOnline}
          value={typed}
          onChangeText={(text) => dispatch(discoverChanged({ typed: text }))}
        />
        {!isOnline && <Note icon="wifi-off" color="warning" text="Search needs a connection" />}
      </Toolbar>
      {isOnline && isSearchable(typed) ? <SearchResults typed={typed} /> : <Browse />}
    </Screen>
  );
};

export default DiscoverScreen;
