import { use } from 'react';
import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { FlatListProps } from 'react-native';
import { size, space } from '../../theme/metrics';
import { UnderBarsContext } from './tabBarClearance';

/** About as many rows as a phone shows under a header. */
export const SCREENFUL = 7;

/** A virtual list that fills a `Screen`. It draws one screenful first, so its length costs nothing. */
export function ScreenList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={4}
      windowSize={4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: space.md + use(UnderBarsContext) }]}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.gutter, paddingTop: space.xs },
  header: { gap: space.sm, marginBottom: space.sm },
  footer: { gap: space.md, marginTop: space.xxs },
});
