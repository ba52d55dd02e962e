import type { ReactElement } from 'react';
import type { CellRendererProps } from 'react-native';

/** A phone's own cell tells its list when it moves. */
export const ListCell: (<Item>(props: CellRendererProps<Item>) => ReactElement) | undefined = undefined;
