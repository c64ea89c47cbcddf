import { isHttpsUrl } from '@firstfans/contract';
import { useServices } from '../services/ServicesContext';
import { useToast } from './ToastProvider';

const NO_MAPS = "Couldn't open a maps app on this device.";

/** The ways of handing over to another app. Each tells the fan when it fails. */
export const useHandOff = () => {
  const { links, maps, share } = useServices();
  const showToast = useToast();

  const orSay = (message, handOff) => (value) => handOff(value).catch(() => showToast({ message }));

  const openHttps = async (url) => {
    if (!isHttpsUrl(url)) throw new Error('Only https links are opened.');
    await links.open(url);
  };

  return {
    openLink: orSay("Couldn't open that link.", openHttps),
    openSettings: orSay("Couldn't open Settings.", () => links.openSettings()),
    directionsTo: orSay(NO_MAPS, maps.directions),
    findParkingNear: orSay(NO_MAPS, maps.findParking),
    shareText: orSay("Couldn't share that.", share.text),
  };
};
