import { CATALOG_URL } from '@env';
import { Platform } from 'react-native';
import { createCatalogClient } from '../../api/catalogClient';
import { createAndroidWidgetStore } from './androidWidgets';
import { clock } from './clock';
import { haptics } from './haptics';
import { createIncomingLinks, systemLinks } from './incomingLinks';
import { iosWidgetStore } from './iosWidgetStore';
import { links } from './links';
import { location } from './location';
import { maps } from './maps';
import { network } from './network';
import { notificationTaps } from './notifeeEvents';
import { createNotifeeScheduler } from './notifeeScheduler';
import { share } from './share';
import Shimmer from './Shimmer';
import { cacheStorage, fanStorage } from './storage';

/** @returns {import('../ServicesContext').Services} */
export const createDeviceServices = ({ renderAndroidWidget }) => ({
  catalogClient: createCatalogClient(CATALOG_URL),
  fanStorage,
  cacheStorage,
  clock,
  network,
  reminderScheduler: createNotifeeScheduler(fanStorage),
  widgetStore:
    Platform.OS === 'android' ? createAndroidWidgetStore(renderAndroidWidget) : iosWidgetStore,
  incomingLinks: createIncomingLinks([systemLinks, notificationTaps]),
  links,
  maps,
  share,
  haptics,
  location,
  Shimmer,
});
