import { useQuery } from '@tanstack/react-query';
import { askConsent, readConsent } from '@/lib/notifications/raise-alerts';
import { useServices } from './use-services';

/** Whether this device may show alerts. It is read again when the user comes back from Settings. */
export function useAlertConsent() {
  const services = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['alert-consent'],
    queryFn: () => readConsent(services),
    meta: { transient: true },
  });
  return {
    ...data,
    ask: () => void askConsent(services).then(() => refetch()),
    openSettings: services.alerts.openSettings,
  };
}
