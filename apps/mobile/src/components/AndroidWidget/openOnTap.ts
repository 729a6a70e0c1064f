import type { ClickActionProps } from 'react-native-android-widget';

export const openOnTap = (uri: string, accessibilityLabel: string): ClickActionProps => ({
  clickAction: 'OPEN_URI',
  clickActionData: { uri },
  accessibilityLabel,
});
