import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type Ref, useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * FlashList's `onLayout` captures the row's index, and throws if the list has since shrunk below it
 * (Shopify/flash-list#2291). A late event therefore goes to the current handler, if there is one.
 */
const Cell = ({onLayout, ...viewProps}: ViewProps) => {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
};

type RecyclingListProps<Item> = FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>};

/** The app's FlashList. Rows are reused for other items, so a row's stateful parts need a key. */
export const RecyclingList = <Item,>(props: RecyclingListProps<Item>) => (
  <FlashList
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    tabIndex={0}
    {...props}
    CellRendererComponent={Cell}
  />
);
