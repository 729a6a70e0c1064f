import { formatTime } from '@sunny/sun';
import { openDataset } from '@sunny/terraces';
import { MAX_ROWS, parseSharedState, timelineFromShared, wording } from '@sunny/widget';
import { getLocales } from 'expo-localization';
import type { WidgetInfo } from 'react-native-android-widget';
import { languageOf } from '../../i18n/languageOf';
import { currentTime } from '../../services/clock';
import { loadDataset } from '../../services/loadDataset';
import { AndroidWidget } from './AndroidWidget';

const WIDE_DP = 220;
const ROW_DP = 40;
/** The padding and the line that says when the widget was drawn. */
const FRAME_DP = 40;

/** The present entry of the timeline that iOS shows, at the size that the user gave the widget. */
export async function drawAndroidWidget(shared: string, { width, height }: WidgetInfo) {
  const nowMs = currentTime();
  const language = parseSharedState(shared)?.language ?? languageOf(getLocales());
  const rowCount = Math.max(1, Math.min(MAX_ROWS, Math.floor((height - FRAME_DP) / ROW_DP)));
  const packed = await loadDataset().catch(() => null);

  const request = { shared, nowMs, language, rowCount, isPresentOnly: true };
  const [entry] = timelineFromShared(request, () => openDataset(packed)).entries;
  const asOf = wording[language].asOf(formatTime(nowMs));
  return <AndroidWidget entry={entry} asOf={asOf} isWide={width >= WIDE_DP} />;
}
