import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export const useKeyboardShown = () => {
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isShown;
};
