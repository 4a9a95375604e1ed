import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import type { PagedQuery } from '@/api/usePaged';
import { useCommonText } from '@/text/common';
import { Button } from './Button';
import { pageColumn } from './Page';
import { Column } from './Stack';
import { Blank, LastUpdated, NotLoaded, shownData, type BlankProps } from './states';

/** About a phone's screenful. The rest follow once these are on show. */
const FIRST_ROWS = 5;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** `previous` lets a row start a new group. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: BlankProps;
  header?: ReactNode;
  footer?: ReactNode;
  testID: string;
}

/** A virtualised list with pull to refresh, paging, and its loading, empty, failed and offline states. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  testID,
}: PagedListProps<Item>): ReactElement {
  const t = useCommonText();
  const [pulled, setPulled] = useState(false);
  const items = shownData(query);

  function pull(): void {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  }

  return (
    <FlatList
      testID={testID}
      tabIndex={0}
      data={items}
      initialNumToRender={FIRST_ROWS}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => renderItem(item, items?.[index - 1])}
      contentContainerStyle={pageColumn}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl refreshing={pulled} onRefresh={pull} />}
      onEndReached={() => !query.error && query.loadMore()}
      ListHeaderComponent={
        <Column>
          <LastUpdated query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={items ? <Blank {...empty} /> : <NotLoaded query={query} />}
      ListFooterComponent={
        query.hasMore || footer ? (
          <Column>
            {query.hasMore && (
              <Button testID={`${testID}-more`} look="plain" label={t('showMore')} onPress={query.loadMore} />
            )}
            {footer}
          </Column>
        ) : null
      }
    />
  );
}
