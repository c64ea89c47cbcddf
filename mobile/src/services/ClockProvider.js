import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { createMinuteTicker } from './minuteTicker';
import { useServices } from './ServicesContext';

const TickerContext = createContext();

export const useTicker = () => useContext(TickerContext);

/**
 * A string, number or boolean worked out from `(now, deviceZone)`. It is checked on every minute,
 * and the component redraws only when it differs.
 */
export const useClockValue = (compute) => {
  const ticker = useTicker();
  return useSyncExternalStore(ticker.subscribe, () => compute(ticker.minute(), ticker.timezone()));
};

export const useDeviceZone = () => useClockValue((now, deviceZone) => deviceZone);

const ClockProvider = ({ children }) => {
  const { clock } = useServices();
  const [ticker] = useState(() => createMinuteTicker(clock));
  useEffect(() => ticker.start(), [ticker]);
  return <TickerContext value={ticker}>{children}</TickerContext>;
};

export default ClockProvider;
