import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { CardList } from './card-list';
import { FailureNotice } from './notice';
import { LoadingCards } from './states';

type ListOptions<Row> = Pick<
  ComponentProps<typeof CardList<Row>>,
  'renderItem' | 'keyExtractor' | 'getItemType'
>;

interface Props<Item, Row> extends ListOptions<Row> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Turns all that is loaded into the list's rows. */
  toRows: (items: Item[]) => Row[];
  header?: ReactNode;
  /** Follows the last page. */
  footer?: ReactNode;
  blank: ReactElement;
}

/** A `CardList` that reads its next page as the end comes near. A failure shows at the end where it happened. */
export function PagedList<Item, Row>({
  query,
  toRows,
  header,
  footer,
  blank,
  ...list
}: Props<Item, Row>) {
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, refetch, fetchNextPage } =
    query;
  const readOn = () => {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  };
  const more = error ? (
    <FailureNotice error={error} busy={isFetchingNextPage} onRetry={readOn} />
  ) : (
    <LoadingCards count={1} />
  );
  return (
    <CardList
      data={toRows(data?.pages.flatMap((page) => page.items) ?? [])}
      onRefresh={refetch}
      onEndReached={readOn}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <FailureNotice error={error} busy={isFetching} onRetry={refetch} />
        </View>
      }
      ListEmptyComponent={data ? blank : error ? null : <LoadingCards />}
      ListFooterComponent={data && <View style={styles.footer}>{hasNextPage ? more : footer}</View>}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.sm },
  footer: { paddingTop: space.sm },
});
