import type { ErrorCode } from '@hcs/core/sync/errors';

type Fault = Partial<NodeJS.ErrnoException>;

const FULL = /^(SQLITE_FULL|53100)$/;
/** A lost or refused connection, a server that is stopping or starting, a busy or failing disk. */
const UNAVAILABLE = /^(E[A-Z_]+|08...|53...|57...|58...|SQLITE_(BUSY|IOERR).*)$/;
/** `pg` gives these no code. */
const CONNECTION_LOST = /^Connection terminated|connection error|timeout exceeded|read timeout/;

export function codeOfFault({ code = '', message = '' }: Fault): ErrorCode {
  if (FULL.test(code)) return 'storageFull';
  const unavailable = (UNAVAILABLE.test(code) && !code.startsWith('ERR_')) || CONNECTION_LOST.test(message);
  return unavailable ? 'unavailable' : 'serverError';
}

/** What the log may say of an error. A driver's other fields can quote the row, which is users' text. */
export function describeFault({ code, stack }: Fault): Fault {
  return { code, stack };
}
