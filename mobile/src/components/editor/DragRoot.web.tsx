// The web needs no root, and importing one would load the whole gesture library before the editor could open.
export { Fragment as DragRoot } from 'react';
