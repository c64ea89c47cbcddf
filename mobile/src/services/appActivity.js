import { AppState } from 'react-native';

export const isAppVisible = () => AppState.currentState !== 'background';

/** Calls back with true when the app comes to the front and false when it is hidden. */
export const onAppVisibility = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
};
