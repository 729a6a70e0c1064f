import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { registerWidgetTask } from './src/services/widgetTask';

registerRootComponent(App);
registerWidgetTask();
