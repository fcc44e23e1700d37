// Gesture Handler needs no root view on the web, and importing it would add it to the entry bundle.
export { Fragment as GestureRoot } from 'react';
