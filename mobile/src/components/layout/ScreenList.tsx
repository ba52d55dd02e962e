import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useMemo, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { FlatListProps } from 'react-native';
import { size, space } from '../../theme/metrics';
import { ListCell } from './ListCell';
import { UnderBarsContext } from './tabBarClearance';

/** About as many rows as a phone shows under a header. */
export const SCREENFUL = 7;

interface Ends {
  header?: ReactNode;
  footer?: ReactNode;
}

interface Props<Item> extends Ends, Omit<FlatListProps<Item>, 'ListHeaderComponent' | 'ListFooterComponent'> {
  ref?: Ref<FlatList<Item>>;
}

// These go past the list, which would otherwise draw every row again whenever one of them changed.
const EndsContext = createContext<Ends>({});
const Header = (): ReactNode => use(EndsContext).header;
const Footer = (): ReactNode => use(EndsContext).footer;

/** A virtual list that fills a `Screen`. It draws one screenful first, so its length costs nothing. */
export function ScreenList<Item>({ header, footer, data, ...list }: Props<Item>): ReactElement {
  const underBars = use(UnderBarsContext);
  const content = useMemo(() => [styles.content, { paddingBottom: space.md + underBars }], [underBars]);
  // A browser measures nothing on a covered screen, and a list that has no row's height to go by draws every row.
  const showsRows = useIsFocused() && Boolean(data?.length);
  const [hasShownRows, setHasShownRows] = useState(showsRows);
  if (showsRows && !hasShownRows) setHasShownRows(true);

  return (
    <EndsContext value={{ header, footer }}>
      <FlatList
        data={hasShownRows ? data : null}
        tabIndex={0}
        initialNumToRender={SCREENFUL}
        maxToRenderPerBatch={SCREENFUL}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={content}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header ? Header : null}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={Footer}
        ListFooterComponentStyle={styles.footer}
        {...list}
      />
    </EndsContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.gutter, paddingTop: space.xs },
  header: { gap: space.sm, marginBottom: space.sm },
  footer: { gap: space.md, marginTop: space.xxs },
});
