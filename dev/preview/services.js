import { createCatalogClient } from '@firstfans/mobile/src/api/catalogClient';
import { network } from '@firstfans/mobile/src/services/device/network';
import { cacheStorage, fanStorage } from '@firstfans/mobile/src/services/device/storage';
import { haptics, links, location, maps, share } from '../standIns/browserHandOffs';
import { createMemoryScheduler } from '../standIns/memoryScheduler';
import { createOffsetClock } from '../standIns/offsetClock';
import PulseShimmer from '../standIns/PulseShimmer';
import { createTappedLinks } from '../standIns/tappedLinks';
import { createBrowserWidgetStore } from '../widgets/browserWidgetStore';
import { settings } from './settings';

const clock = createOffsetClock(settings);

// The catalog client, storage and network are the shipped ones, which work in a browser as they are.
export const services = {
  catalogClient: createCatalogClient(settings.catalogUrl),
  fanStorage,
  cacheStorage,
  network,
  clock,
  reminderScheduler: createMemoryScheduler({ clock, storage: localStorage }),
  widgetStore: createBrowserWidgetStore(),
  incomingLinks: createTappedLinks(),
  links,
  maps,
  share,
  haptics,
  location,
  Shimmer: PulseShimmer,
};
