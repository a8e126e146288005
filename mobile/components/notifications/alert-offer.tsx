import { Button, Notice } from '@/components/ui';
import { useAlertConsent } from '@/hooks/use-alert-consent';

/** Offers system alerts. With `once`, it goes for good when the system's question has been asked. */
export function AlertOffer({ once = false }: { once?: boolean }) {
  const { permission, asked, ask, openSettings } = useAlertConsent();
  if (permission === 'askable' && !(once && asked)) {
    return (
      <Notice
        tone="neutral"
        icon="notifications-active"
        title="Get alerts of changes"
        action={<Button label="Turn on" aria-label="Turn on alerts" compact onPress={ask} />}
      />
    );
  }
  if (permission !== 'denied' || once) return null;
  return (
    <Notice
      tone="neutral"
      icon="notifications-off"
      title="Alerts are off on this device"
      detail={`News still shows here. Allow notifications in ${openSettings ? 'Settings' : 'your browser’s site settings'}.`}
      onPress={openSettings}
    />
  );
}
