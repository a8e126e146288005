import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOwnAccount } from '@/hooks/use-own-account';
import { useServices } from '@/hooks/use-services';

function OpenOffer({ onDecline }: { onDecline: () => void }) {
  const account = useOwnAccount().data;
  if (!account?.serverSendsMail || account.emailConfirmed) return null;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push('/confirm-address')} style={styles.offer}>
        <Text variant="action" color="accent">
          Confirm your e-mail
        </Text>
        <Text variant="detail" color="muted">
          Get missed notifications by mail.
        </Text>
      </Touchable>
      <Button label="Later" variant="secondary" compact onPress={onDecline} />
    </Card>
  );
}

export function AddressOffer() {
  const { addressOffer } = useServices();
  const { open } = useStore(addressOffer);
  return open && <OpenOffer onDecline={() => addressOffer.setState({ open: false })} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
  offer: { flex: 1, justifyContent: 'center' },
});
