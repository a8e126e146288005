import { useEffect, useState } from 'react';
import type { RadioAvailability, TapRadio } from '@/lib/tap-radio';
import { useServices } from './use-services';

const CHECK_MS = 2_000;

/** Undefined until known. Polled, since Android's quick settings switch NFC without leaving the app. */
export function useRadioAvailability(end: keyof TapRadio) {
  const { radio } = useServices();
  const [availability, setAvailability] = useState<RadioAvailability>();
  useEffect(() => {
    const check = () => void radio[end].availability().then(setAvailability);
    check();
    const timer = setInterval(check, CHECK_MS);
    return () => clearInterval(timer);
  }, [radio, end]);
  return availability;
}
