/** `root` is the first screen of the tab's stack. */
export const TABS = [
  { name: 'HomeTab', root: 'Home', title: 'Home', icon: 'home-variant' },
  { name: 'DiscoverTab', root: 'Discover', title: 'Discover', icon: 'compass' },
  { name: 'TeamsTab', root: 'MyTeams', title: 'My Teams', icon: 'star' },
  { name: 'GameDayTab', root: 'GameDay', title: 'Game Day', icon: 'stadium-variant' },
];

export const tabWithRoot = (screenName) => TABS.find(({ root }) => root === screenName);
