import { pinInput } from '@tallyshift/core';
import { useEffect, useState } from 'react';
import { pinBlockedUntil, tryPin } from '@/lib/recorder/pin-lock';
import { useNow } from './use-now';
import { useServices } from './use-services';

/** The way out of recorder mode. It works offline. */
export function useRecorderExit() {
  const { api, now, setCredential, storage } = useServices();
  const seconds = useNow();
  const [pin, setPin] = useState('');
  const [mistake, setMistake] = useState<{ message?: string }>();
  const [blockedUntil, setBlockedUntil] = useState(0);
  const wait = blockedUntil - seconds;

  useEffect(() => {
    void pinBlockedUntil(storage.secret, now() / 1000).then(setBlockedUntil);
  }, [storage, now, mistake]);

  async function submit() {
    const { error } = pinInput.safeParse({ pin });
    if (error) return setMistake({ message: error.issues[0]?.message });
    setPin('');
    if (!(await tryPin(storage.secret, pin, seconds))) return setMistake({ message: 'Wrong PIN.' });
    // Unheard, the recorder only stays on the owner's list: its token is wiped here either way.
    api.logout().catch(() => {});
    await setCredential(null);
  }

  const waitWords = wait > 90 ? `${Math.ceil(wait / 60)} min` : `${wait} s`;
  return {
    blocked: wait > 0,
    submit,
    field: {
      value: pin,
      error: wait > 0 ? `Too many wrong PINs. Try again in ${waitWords}.` : mistake?.message,
      onChange(typed: string) {
        setPin(typed);
        setMistake(undefined);
      },
    },
  };
}
