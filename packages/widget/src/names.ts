/** The widget's kind on iOS and its provider class on Android. */
export const WIDGET_NAME = 'SunnyWidget';

/** Where the app leaves the shared state: in the App Group on iOS, in its storage on Android. */
export const SHARED_STATE_KEY = 'widget';
