import { useEffect, useRef } from 'react';
import { useLive } from '../context/SessionContext';
import { announce } from '../platform/screenReader';

/** Has a phone's screen reader say `message` once for each move. */
export function useSpokenStatus(message: string): void {
  const remark = useLive((live) => live.remark);
  const spoken = useRef(remark);
  useEffect(() => {
    if (remark && remark !== spoken.current) announce(message);
    spoken.current = remark;
  }, [remark, message]);
}
