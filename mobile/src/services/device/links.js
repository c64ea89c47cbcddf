import { Linking } from 'react-native';

export const links = {
  open: async (url) => Linking.openURL(url),
  openSettings: async () => Linking.openSettings(),
};
