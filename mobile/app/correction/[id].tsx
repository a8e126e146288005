import { useLocalSearchParams } from 'expo-router';
import { CorrectionCard } from '@/components/corrections/correction-card';
import { Loaded, Screen } from '@/components/ui';
import { useCorrection } from '@/hooks/use-corrections';

export default function CorrectionPage() {
  const query = useCorrection(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title="Correction request" back="/my-corrections">
      <Loaded query={query} placeholders={1}>
        {(request) => <CorrectionCard request={request} />}
      </Loaded>
    </Screen>
  );
}
