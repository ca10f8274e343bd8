export { DrawScreen } from './DrawScreen';
export { EventsScreen } from './EventsScreen';
