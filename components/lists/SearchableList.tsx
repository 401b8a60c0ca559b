import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import type { FlatListProps } from 'react-native';
import { commonStyles, SIZES } from '../../stylesheets/theme';

export type ListContent<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
> & {
  /** The search field and its buttons, laid out as a row. */
  toolbar: ReactElement | null;
};

type Props<Item> = ListContent<Item> & { header: ReactElement };

/** One scrolling list whose `header` stays mounted when its content is replaced. */
export const SearchableList = <Item extends { id: string }>({
  header,
  toolbar,
  ...listProps
}: Props<Item>): ReactElement => {
  // Scrolls `header` away, so that matches appear above the keyboard.
  const listRef = useRef<FlatList<Item>>(null);
  const toolbarOffsetRef = useRef(0);
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        listRef.current?.scrollToOffset({ offset: toolbarOffsetRef.current }),
      );
      return () => subscription.remove();
    }, []),
  );

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={3}
      // Android's default detaches the header's native map when it scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={commonStyles.grow}
      ListHeaderComponent={
        <>
          {header}
          {toolbar && (
            <View
              style={styles.toolbar}
              onLayout={({ nativeEvent }) => {
                toolbarOffsetRef.current = nativeEvent.layout.y;
              }}
            >
              {toolbar}
            </View>
          )}
        </>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZES.screenPadding,
    paddingTop: 10,
    paddingBottom: 4,
  },
});
