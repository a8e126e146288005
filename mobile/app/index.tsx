import { manages } from '@tallyshift/core';
import { Redirect } from 'expo-router';
import { LoadingCards, Screen } from '@/components/ui';
import { useEveryone } from '@/hooks/use-everyone';
import { useMember } from '@/hooks/use-standing';

/** An owner who is still alone starts on Team, where the first step is. */
function OwnerHome() {
  const { data, isPending } = useEveryone();
  if (isPending)
    return (
      <Screen>
        <LoadingCards />
      </Screen>
    );
  return <Redirect href={data?.length === 1 ? '/team' : '/time'} />;
}

export default function Home() {
  const { staff } = useMember();
  if (staff.isOwner) return <OwnerHome />;
  return <Redirect href={manages(staff, 'time') ? '/time' : '/my-time'} />;
}
