import type { Terrace } from '@sunny/terraces';
import { IconButton } from '../../components/IconButton';
import { useStrings } from '../../contexts/LanguageContext';
import { useIsFavourite } from '../../hooks/useFavourites';
import { favouriteAdded, favouriteRemoved } from '../../store/favouritesSlice';
import { useAppDispatch } from '../../store/hooks';

export function StarButton({ terrace }: { terrace: Terrace }) {
  const { terrace: words } = useStrings();
  const dispatch = useAppDispatch();
  return useIsFavourite(terrace) ? (
    <IconButton
      icon="star"
      tone="sunEdge"
      fill="sun"
      label={words.unstar}
      onPress={() => dispatch(favouriteRemoved(terrace.id))}
    />
  ) : (
    <IconButton icon="star" label={words.star} onPress={() => dispatch(favouriteAdded(terrace))} />
  );
}
