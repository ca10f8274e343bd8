// Types only. Importing the catalogue's functions by path keeps its text out of the web entry script.
export type { News, NoticeCollections, NoticeType, Notification } from './catalogue';
export * from './notice';
export * from './paths';
