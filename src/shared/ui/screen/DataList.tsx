import type {FlashListProps} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/metrics';
import {type Loadable, LoadStatus} from '../DataView';
import {Column} from '../Layout';
import {RecyclingList} from '../RecyclingList';

type DataListProps<Item> = Pick<FlashListProps<Item>, 'extraData'> & {
  source: Loadable<readonly Item[]> & {loadMore?: () => void};
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown only once the server has said that there are no items. */
  empty: ReactElement | null;
};

const getItemKey = (item: {id: string}): string => item.id;

const ItemGap = () => <View style={styles.gap} />;

/** A virtualized list with its loading, offline, error and empty states. */
export const DataList = <Item extends {id: string}>({
  source,
  renderItem,
  header,
  footer,
  empty,
  extraData,
}: DataListProps<Item>) => (
  <View style={styles.fill}>
    <RecyclingList
      data={source.data}
      extraData={extraData}
      keyExtractor={getItemKey}
      renderItem={({item}) => renderItem(item)}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={
        <Column style={(Boolean(header) || source.hasError) && styles.header}>
          {header}
          <LoadStatus source={source} />
        </Column>
      }
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      ListEmptyComponent={source.data && empty}
      onEndReached={source.loadMore}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {paddingBottom: spacing.gutter},
  footer: {paddingTop: spacing.gutter},
  gap: {height: spacing.small},
  content: {paddingBottom: spacing.large},
});
