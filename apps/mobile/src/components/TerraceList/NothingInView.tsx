import { boxAround, NEARBY_RADIUS_M, type Filters, type ListResult } from '@sunny/terraces';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mapSentTo } from '../../store/viewSlice';
import { ZOOM } from '../../theme/zoom';
import type { Action } from '../Button';
import { EmptyState } from '../EmptyState';
import { NoMatches } from './NoMatches';
import { SunDown } from './SunDown';
import { useFirstSunInView } from './useFirstSunInView';

/** About three times as wide. */
const WIDER_BY_ZOOM = 1.5;

interface Props {
  result: ListResult;
  mode: Filters['mode'];
}

/** Why the list of the map's view is empty. It offers to zoom out, which the list cannot do otherwise. */
export function NothingInView({ result, mode }: Props) {
  const { lists } = useStrings();
  const dataset = useDataset();
  const dispatch = useAppDispatch();
  const center = useAppSelector((state) => state.view.mapCenter);
  const zoom = useAppSelector((state) => state.view.zoom);
  const firstSunOn = useFirstSunInView();
  if (result.state === 'sunDown') return <SunDown firstSunOn={firstSunOn} />;

  const widen: Action = {
    icon: 'map',
    label: lists.wider,
    onPress: () => dispatch(mapSentTo({ center, zoom: zoom - WIDER_BY_ZOOM })),
  };
  const more = zoom > ZOOM.country ? [widen] : [];
  if (result.state === 'none') {
    return <NoMatches title={lists.noneInView[mode]} emptiedBy={result.emptiedBy} more={more} />;
  }
  const isCovered = dataset.rowsIn(boxAround(center, NEARBY_RADIUS_M)).length > 0;
  const words = isCovered
    ? { title: lists.noTerracesInView }
    : { title: lists.noData, hint: lists.noDataHint };
  return <EmptyState icon="noPlace" {...words} actions={more} />;
}
