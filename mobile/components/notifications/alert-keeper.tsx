import { useEffect } from 'react';
import { useLiveInbox } from '@/hooks/use-live-inbox';
import { useServices } from '@/hooks/use-services';
import { useStanding } from '@/hooks/use-standing';
import { endAlerts } from '@/lib/notifications/raise-alerts';

function AlertsOn() {
  useLiveInbox();
  return null;
}

function AlertsOff() {
  const services = useServices();
  useEffect(() => void endAlerts(services), [services]);
  return null;
}

/** Only a member's device has alerts. On any other, a recorder too, nothing listens for a press. */
export function AlertKeeper() {
  return useStanding().stage === 'member' ? <AlertsOn /> : <AlertsOff />;
}
