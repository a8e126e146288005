import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOwnAccount } from '@/hooks/use-own-account';
import { useServices } from '@/hooks/use-services';

function OpenOffer({ onDecline }: { onDecline: () => void }) {
  const account = useOwnAccount().data;
  if (!account?.serverSendsMail || account.emailConfirmed) return null;
  return (
    <Card style={styles.card}>
      <Text variant="strong">Confirm your e-mail</Text>
      <Text variant="detail" color="muted">
        Then what you miss in the app is mailed to {account.email}.
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Confirm"
          aria-label="Confirm e-mail"
          variant="tinted"
          compact
          onPress={() => router.push('/confirm-address')}
        />
        <Button label="Later" variant="quiet" compact onPress={onDecline} />
      </View>
    </Card>
  );
}

export function AddressOffer() {
  const { addressOffer } = useServices();
  const { open } = useStore(addressOffer);
  return open && <OpenOffer onDecline={() => addressOffer.setState({ open: false })} />;
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
});
