import { router } from 'expo-router';
import { Button } from '@/components/ui';
import { useOwnAccount } from '@/hooks/use-own-account';

export function MailInviteButton({ staffId, onLeave }: { staffId: string; onLeave: () => void }) {
  if (!useOwnAccount().data?.serverSendsMail) return null;
  const open = () => {
    onLeave();
    router.push(`/person/${staffId}/mail-invite`);
  };
  return <Button label="Send by e-mail" icon="mail" variant="secondary" onPress={open} />;
}
