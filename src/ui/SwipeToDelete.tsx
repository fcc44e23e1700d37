export { default as SwipeToDelete } from './SwipeableRow';
