import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useSlow } from '@/hooks/use-slow';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { FailureNotice } from './notice';
import { useSurfaceFill } from './surface';
import { Text } from './text';

interface BlankOptions {
  icon: IconName;
  title: string;
  line?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  /** Other ways on, beneath the action. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function BlankState({ icon, title, line, action, children }: BlankOptions) {
  return (
    <View style={styles.blank}>
      <Icon name={icon} size={44} color="outline" />
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {line ? (
        <Text variant="note" color="muted" centered>
          {line}
        </Text>
      ) : null}
      {action && <Button {...action} compact style={styles.action} />}
      {children}
    </View>
  );
}

/** Card-shaped placeholders, with a spinner once the wait is long. */
export function LoadingCards({ count = 3 }: { count?: number }) {
  const { brand } = usePalette();
  const backgroundColor = useSurfaceFill();
  const slow = useSlow(true);
  return (
    <View aria-busy style={styles.cards}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.card, { backgroundColor, opacity: 1 - index / count }]}>
          {slow && index === 0 && <ActivityIndicator aria-label="Loading" color={brand} />}
        </View>
      ))}
    </View>
  );
}

interface LoadedOptions<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
  placeholders?: number;
  children: (data: Data) => ReactNode;
}

/** Shows a query's placeholders, its failure or its data. Data that was read earlier stays under a failure. */
export function Loaded<Data>({ query, placeholders, children }: LoadedOptions<Data>) {
  const { data, error, isFetching, refetch } = query;
  return (
    <>
      <FailureNotice error={error} busy={isFetching} onRetry={refetch} />
      {data === undefined ? !error && <LoadingCards count={placeholders} /> : children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  blank: {
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.vast,
    paddingHorizontal: space.lg,
  },
  action: { marginTop: space.sm },
  cards: { gap: space.sm },
  card: { height: 72, justifyContent: 'center', borderRadius: radius.card },
});
