import { HandOverForm } from '@/components/own-account/hand-over-form';
import { Loaded, Screen } from '@/components/ui';
import { useEveryone } from '@/hooks/use-everyone';

export default function HandOver() {
  return (
    <Screen title="Hand over the company" back="/ownership" width="narrow">
      <Loaded query={useEveryone()}>{(team) => <HandOverForm team={team} />}</Loaded>
    </Screen>
  );
}
