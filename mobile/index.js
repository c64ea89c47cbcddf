import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import { renderAndroidWidget } from './src/features/widgets/android/renderAndroidWidget';
import { createDeviceServices } from './src/services/device';
import { registerAndroidWidgets } from './src/services/device/androidWidgets';
import { registerBackgroundFetch } from './src/services/device/backgroundFetch';
import { refreshInBackground } from './src/store/backgroundRefresh';

const services = createDeviceServices({ renderAndroidWidget });

registerRootComponent(() => <App services={services} />);
registerAndroidWidgets(renderAndroidWidget);
registerBackgroundFetch(() => refreshInBackground(services));
