import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { showError } from './toast';

// Each of these rejects on a phone that has no app to handle the request.

export const openExternalUrl = (url: string) => Linking.openURL(url).catch(showError);

export const openInAppBrowser = (url: string) => openBrowserAsync(url).catch(showError);

export const openSystemSettings = () => Linking.openSettings().catch(showError);
