import { useEffect, useRef } from 'react';
import type { ViewProps, View } from 'react-native';
import type { Ref } from 'react';
import { moveFocusTo } from '../platform/screenReader';
import { NO_RING } from '../theme/metrics';

/** Props for the view around a heading, where the keyboard and screen readers start when new content replaces the old. */
export function useFocusOnArrival(contentId?: string): ViewProps & { ref: Ref<View> } {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) moveFocusTo(ref.current);
  }, [contentId]);
  return { ref, tabIndex: -1, accessible: true, style: NO_RING };
}
