import type * as Phone from './screenReader';

/** A browser reads out whatever changes inside an element with the role `status`, and would say this twice. */
export const announce: typeof Phone.announce = () => undefined;

export const moveFocusTo: typeof Phone.moveFocusTo = (view) => view.focus();
