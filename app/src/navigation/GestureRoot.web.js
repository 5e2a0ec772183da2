// A browser brings its own gestures, so the library stays out of the first load.
export { Fragment as GestureRoot } from 'react';
