import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Kiosk } from '@/components/recorder/kiosk';
import { useServices } from '@/hooks/use-services';

export default function RecorderMode() {
  const { recorder, signIn, setCredential } = useServices();
  const { setup } = useStore(recorder);
  const { credential } = useStore(signIn);

  // The iOS keychain outlives a reinstall, and the rest of the set-up does not.
  useEffect(() => {
    if (!setup) void setCredential(null);
  }, [setup, setCredential]);

  return setup && credential && <Kiosk setup={setup} token={credential.token} />;
}
