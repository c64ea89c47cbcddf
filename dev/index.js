// The browser entry: the phone app, handed stand-ins for what only a phone has.
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import Preview from './preview/Preview';

// Takes covered tabs out of sight and out of the focus order, as on a phone.
enableScreens();

registerRootComponent(Preview);
