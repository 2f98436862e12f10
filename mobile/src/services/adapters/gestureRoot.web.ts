// A browser needs no root for its gestures, and the library would be a twentieth of the download.
export { Fragment as GestureRoot } from 'react';
