import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CellRendererProps, LayoutChangeEvent } from 'react-native';

/**
 * A browser reports a change of size but not of place. When one row folds, the list would go by where the later rows
 * used to be, and drop those that have moved into the window. So each row is measured when the whole list resizes too.
 */
export function ListCell<Item>({ children, index, onLayout }: CellRendererProps<Item>): ReactElement {
  const ref = useRef<View & HTMLElement>(null);

  // A row that changes places may resize nothing, so a new index measures it afresh.
  useEffect(() => {
    const cell = ref.current;
    if (!cell?.parentElement) return;
    const observer = new ResizeObserver(() => {
      const { offsetParent, offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = cell;
      // On a covered screen it has no place.
      if (offsetParent) onLayout?.({ nativeEvent: { layout: { x, y, width, height } } } as LayoutChangeEvent);
    });
    observer.observe(cell);
    observer.observe(cell.parentElement);
    return () => observer.disconnect();
  }, [index, onLayout]);

  return <View ref={ref}>{children}</View>;
}
