import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

const REFRESH_INTERVAL_MS = 30 * 1000;

/** Returns the epoch time in milliseconds, refreshed often enough for a date shown in minutes. */
export function useCurrentTime() {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getEpochMs());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getEpochMs()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return nowMs;
}
