import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CatalogProvider from './src/api/CatalogProvider';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastProvider from './src/components/ToastProvider';
import LaunchGate from './src/navigation/LaunchGate';
import RootNavigator from './src/navigation/RootNavigator';
import ClockProvider from './src/services/ClockProvider';
import { ServicesContext } from './src/services/ServicesContext';
import { paperTheme } from './src/theme/libraryThemes';
import { Colors } from './src/theme/theme';

const App = ({ services }) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="light-content" />
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={paperTheme}>
          <LaunchGate>
            {({ store, cache, save }, inbox) => (
              <Provider store={store}>
                <ClockProvider>
                  <CatalogProvider cache={cache}>
                    <ToastProvider>
                      <ErrorBoundary>
                        <RootNavigator inbox={inbox} save={save} />
                      </ErrorBoundary>
                    </ToastProvider>
                  </CatalogProvider>
                </ClockProvider>
              </Provider>
            )}
          </LaunchGate>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: Colors.ground },
});

export default App;
