import type { ErrorBoundaryProps } from 'expo-router';
import { BlankState, Screen } from '@/components/ui';

/** Stands in for a screen that failed to draw, which would otherwise leave the app blank. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <BlankState
        icon="error"
        title="Something went wrong"
        line="What you saved is safe."
        action={{ label: 'Retry', onPress: retry }}
      />
    </Screen>
  );
}
