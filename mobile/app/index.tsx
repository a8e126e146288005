import { Redirect } from 'expo-router';
import { LoadingCards, Screen } from '@/components/ui';
import { useEveryone } from '@/hooks/use-everyone';
import { useMember } from '@/hooks/use-standing';
import { firstTabOf } from '@/lib/route-access';

/** An owner who is still alone starts on Team, where the first step is. */
function OwnerHome() {
  const member = useMember();
  const { data, isPending } = useEveryone();
  if (isPending)
    return (
      <Screen>
        <LoadingCards />
      </Screen>
    );
  return <Redirect href={data?.length === 1 ? '/team' : firstTabOf(member)} />;
}

export default function Home() {
  const member = useMember();
  if (member.staff.isOwner) return <OwnerHome />;
  return <Redirect href={firstTabOf(member)} />;
}
