// The browser entry: the phone app, handed stand-ins for what only a phone has.
import { registerRootComponent } from 'expo';
import Preview from './preview/Preview';

registerRootComponent(Preview);
