import App from '@firstfans/mobile/App';
import { openRuntime } from '@firstfans/mobile/src/store/runtime';
import { Colors } from '@firstfans/mobile/src/theme/theme';
import { LINK_PREFIX } from '@firstfans/mobile/src/utils/appLinks';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from './Banner';
import { enlargeText } from './enlargeText';
import { FONT_FILES } from './fonts';
import { PAGES } from './pages';
import { services } from './services';
import { settings } from './settings';

const launchPath = window.location.pathname.slice(1);
const launchPage = Object.keys(PAGES).find((name) => launchPath === `dev/${name}`);

if (launchPath && !launchPage) services.incomingLinks.tap(LINK_PREFIX + launchPath);
if (settings.textScale) enlargeText(settings.textScale);

/** A page opened by its address stands alone, so that a tap there starts the app cold. */
const Preview = () => {
  const [hasFonts] = useFonts(FONT_FILES);
  const [pageName, setPageName] = useState(launchPage);
  const [isAppRunning, setAppRunning] = useState(false);
  const Page = PAGES[pageName]?.Page;
  if (!Page && !isAppRunning) setAppRunning(true);

  useEffect(() => {
    window.preview = { services, openPage: setPageName, runtime: () => openRuntime(services) };
  }, []);

  const openApp = (link) => {
    if (link) services.incomingLinks.tap(link);
    setPageName(undefined);
  };

  if (!hasFonts) return null;
  return (
    <View style={styles.fill}>
      {settings.banner && (
        <Banner text={settings.banner} pageName={pageName} onOpen={setPageName} />
      )}
      <View style={styles.fill}>
        <View style={[styles.fill, Page && styles.hidden]}>
          {isAppRunning && <App services={services} />}
        </View>
        {Page && (
          <View style={[StyleSheet.absoluteFill, styles.page]}>
            <Page services={services} openApp={openApp} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { visibility: 'hidden' },
  page: { backgroundColor: Colors.ground },
});

export default Preview;
