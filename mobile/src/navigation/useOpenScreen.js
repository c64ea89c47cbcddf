import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { Keyboard } from 'react-native';
import { showInOwnTab } from './linking';
import { tabWithRoot } from './tabs';

/**
 * A pane's `open(screenName, params)`. A tab's first screen opens in its own tab; any other opens
 * in this stack, by the action that `actionFor(route)` gives.
 */
export const useOpenScreen = (navigation, actionFor) => {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    (name, params) => {
      Keyboard.dismiss();
      if (tabWithRoot(name)) showInOwnTab(container, { name });
      else navigation.dispatch(actionFor({ name, params }));
    },
    [container, navigation, actionFor],
  );
};
