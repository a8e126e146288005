import { Button, Notice } from '@/components/ui';
import { useServices } from '@/hooks/use-services';

const CAUSES = {
  disabled: 'NFC is switched off.',
  missing: 'This device or browser has no NFC to use.',
};

export function TurnOnNfc({ lack, advice }: { lack: keyof typeof CAUSES; advice: string }) {
  const { openSettings } = useServices().radio.phone;
  return (
    <Notice
      tone="warning"
      icon="nfc"
      title="Turn on NFC"
      detail={`${CAUSES[lack]} ${advice}`}
      action={
        openSettings && (
          <Button label="Settings" variant="secondary" compact onPress={openSettings} />
        )
      }
    />
  );
}
