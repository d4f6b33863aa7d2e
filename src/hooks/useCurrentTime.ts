import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time to the minute, for texts such as "5 min ago". It stands still while the screen is not focused. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      setNow(new Date());
      const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
