import { SHARED_STATE_KEY, WIDGET_NAME } from '@sunny/widget';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { drawAndroidWidget } from '../components/AndroidWidget/drawAndroidWidget';
import type { WidgetStore } from '../types/widgetStore';
import { storage } from './storage';

/** Android's widget is drawn by the app's own code, so it can read the app's own storage. */
export const widgetStore: WidgetStore = {
  read: () => storage.getItem(SHARED_STATE_KEY),
  async write(text) {
    await storage.setItem(SHARED_STATE_KEY, text);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (info) => drawAndroidWidget(text, info),
    });
  },
};
