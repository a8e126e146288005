import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/theme';
import { pinnedFirstRow } from './pinned-first-row';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  pinFirst?: boolean;
  /** Runs when the list is pulled down. */
  onRefresh?: () => Promise<unknown>;
}

const Gap = () => <View style={styles.gap} />;

/** A long list that mounts only what is in view. It fills a screen that has `scroll={false}`. */
export function CardList<Item>({ pinFirst, onRefresh, ...list }: Props<Item>) {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  // A browser gives a covered screen no size, and rows of no height would all be in view.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={covered}>
      <View style={styles.frame}>
        <FlashList
          ItemSeparatorComponent={Gap}
          keyboardShouldPersistTaps="handled"
          // Otherwise a new first row would arrive above the top edge, out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          refreshing={refreshing}
          onRefresh={onRefresh && refresh}
          {...(pinFirst && pinnedFirstRow)}
          {...list}
        />
      </View>
    </Freeze>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg, paddingBottom: sizes.addButton + space.xxxl },
  gap: { height: space.sm },
});
