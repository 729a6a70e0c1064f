import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { drawAndroidWidget } from '../components/AndroidWidget/drawAndroidWidget';
import { widgetStore } from './widgetStore';

/** Android starts this without a screen when a widget is added or resized, and every half hour. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const shared = await widgetStore.read().catch(() => null);
    renderWidget(await drawAndroidWidget(shared ?? '', widgetInfo));
  });
}
