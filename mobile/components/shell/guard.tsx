import { Redirect, router, Stack, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { SignOutRow } from '@/components/accounts/sign-out-row';
import { AlertKeeper } from '@/components/notifications/alert-keeper';
import { knowsZone, UnknownZone } from '@/components/time/unknown-zone';
import { BlankState, Loaded, PageTitle, Screen } from '@/components/ui';
import { StandingContext, useStanding, useStandingQuery } from '@/hooks/use-standing';
import { managingTabFor, mayOpen, routesByStage } from '@/lib/route-access';

interface Guarded {
  route: { name: string };
  children: ReactNode;
}

export const GO_HOME = { label: 'Go to Home', onPress: () => router.replace('/') };

function Guard({ route, children }: Guarded) {
  const standing = useStanding();
  if (standing.stage === 'member' && !knowsZone(standing.company.timeZone)) {
    return (
      <Screen>
        <UnknownZone zone={standing.company.timeZone} />
        <SignOutRow />
      </Screen>
    );
  }
  if (mayOpen(standing, route.name)) return children;
  const managingTab = managingTabFor(standing, route.name);
  if (managingTab) return <Redirect href={`/${managingTab}`} />;
  return (
    <Screen>
      <PageTitle title="No access" />
      <BlankState
        icon="lock"
        title="No access"
        line="Your permissions do not include this screen."
        action={GO_HOME}
      />
    </Screen>
  );
}

/** Every navigator's `screenLayout`: a screen outside the user's permissions is never mounted. */
export const guardScreen = ({ route, children }: Guarded) => (
  <Guard route={route}>{children}</Guard>
);

/** The root stack. It holds only the routes of the current stage, so Back and links cannot leave it. */
export function GuardedStack() {
  const query = useStandingQuery();
  const standing = query.data;
  const stage = standing?.stage;
  // A link into another stage is dropped without a navigation, so its address would stay in the bar.
  useFocusEffect(
    useCallback(() => {
      if (stage && stage !== 'member') router.setParams({});
    }, [stage]),
  );
  if (!standing) {
    return (
      <Screen>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <StandingContext value={standing}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        {routesByStage.map((route) => (
          <Stack.Protected key={route.name} guard={route.stage === stage}>
            <Stack.Screen name={route.name} />
          </Stack.Protected>
        ))}
      </Stack>
      <AlertKeeper />
    </StandingContext>
  );
}
