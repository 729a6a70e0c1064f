import type { StoredState } from '../../types/storage';
import { DEFAULT_SETTINGS } from '../settingsSlice';
import type { Records, StoredRecord } from './recordFormats';
import { keyOf } from './recordKeys';

/**
 * One record for each favourite, setting and forecast. No write then holds more than what changed,
 * so neither a second tab nor a write that is cut off can take anything else with it.
 */
export function toRecords({ favourites, settings, forecasts }: StoredState): Records {
  const { distanceUnit, language, wasLocationRefused, lastKnownLocation } = settings;
  const records: StoredRecord[] = [
    ...favourites.map((value) => ({ kind: 'favourite' as const, id: value.terraceId, value })),
    { kind: 'distanceUnit', id: '', value: distanceUnit },
    { kind: 'language', id: '', value: language },
    { kind: 'wasLocationRefused', id: '', value: wasLocationRefused },
  ];
  if (lastKnownLocation) {
    records.push({ kind: 'lastKnownLocation', id: '', value: lastKnownLocation });
  }
  for (const [id, value] of Object.entries(forecasts)) {
    records.push({ kind: 'forecast', id, value });
  }
  return new Map(records.map((record) => [keyOf(record.kind, record.id), record]));
}

export function toStoredState(records: Records): StoredState {
  const state: StoredState = { favourites: [], settings: { ...DEFAULT_SETTINGS }, forecasts: {} };
  for (const { kind, id, value } of records.values()) {
    if (kind === 'favourite') state.favourites.push(value);
    else if (kind === 'forecast') state.forecasts = { ...state.forecasts, [id]: value };
    else Object.assign(state.settings, { [kind]: value });
  }
  return state;
}
