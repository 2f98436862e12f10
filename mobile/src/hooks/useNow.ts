import { MINUTE } from '@music-social/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '../store/hooks';

/** The time in milliseconds by the server's clock, refreshed on every whole `step` and on return to the app. */
export function useNow(step = MINUTE): number {
  const offset = useAppSelector((state) => state.device.clockOffset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const tick = () => setPhoneTime(Date.now());
    const timer = setTimeout(tick, step - ((Date.now() + offset) % step));
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [phoneTime, offset, step]);
  return phoneTime + offset;
}
