export { SHARED_STATE_KEY, WIDGET_NAME } from './names';
export { wording } from './wording';
