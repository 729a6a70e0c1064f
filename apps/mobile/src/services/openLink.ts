import { Linking } from 'react-native';

/** False when no app takes the link. Asking `canOpenURL` first would need each scheme declared. */
export function openLink(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
