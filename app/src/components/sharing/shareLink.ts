import { Share } from 'react-native';

/** The link goes in the message, because Android ignores `url`. */
export async function shareLink(url: string, title: string): Promise<void> {
  await Share.share({ title, message: `${title}\n${url}` });
}
