export { isLoopback } from './isLoopback';
export { readSettings } from './readSettings';
export { SettingError } from './SettingError';
export type { AppSettings, ServiceUrls, Settings } from './types';
