import { Linking } from 'react-native';

const WEB_ADDRESS = /^https?:\/\/[^\s/]\S*$/i;

/** Opens a web page outside the app. Resolves to false for any other kind of address, or if it fails. */
export async function openLink(url: string): Promise<boolean> {
  if (!WEB_ADDRESS.test(url)) return false;
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}
