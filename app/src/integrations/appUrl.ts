import { createURL } from 'expo-linking';

/** The URL that opens `path` in this app: `danchu://…`, `exp://…` in Expo Go, or the web origin. */
export const createAppUrl = (path: string): string => createURL(path, { scheme: 'danchu' });
