import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { PinReset } from '@/components/recorder/pin-reset';
import { RecorderCard } from '@/components/recorder/recorder-card';
import { BlankState, Loaded, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useMember } from '@/hooks/use-standing';
import { recordersQuery } from '@/lib/recorders-api';

export default function RecorderList() {
  const { company } = useMember();
  const query = useQuery(recordersQuery(useServices().api));
  return (
    <Screen title="Recorders" back="/more">
      <Loaded query={query} placeholders={2}>
        {(recorders) => (
          <View style={styles.cards}>
            {recorders.map((recorder) => (
              <RecorderCard key={recorder.id} {...recorder} />
            ))}
            {recorders.length === 0 && (
              <BlankState
                icon="contactless"
                title="No recorders yet"
                line="Sign in on a phone or tablet for the entrance, and choose Recorder mode."
                action={{ label: 'Use this device', onPress: () => router.push('/recorder-setup') }}
              />
            )}
          </View>
        )}
      </Loaded>
      {company.hasRecorderPin && <PinReset />}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm } });
