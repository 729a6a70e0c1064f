import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TerraceCard } from '../../components/TerraceCard';
import { Text } from '../../components/Text';
import { useNow } from '../../contexts/ClockContext';
import { useStrings } from '../../contexts/LanguageContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { useFavouriteTerraces } from '../../hooks/useFavourites';
import { favouriteRemoved, favouriteRestored } from '../../store/favouritesSlice';
import { useAppDispatch } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { SunOutlook } from './SunOutlook';
import { SwipeToRemove } from './SwipeToRemove';

export function FavouriteRow({
  favourite,
  terrace,
}: ReturnType<typeof useFavouriteTerraces>[number]) {
  const { favourites: words, terrace: terraceWords } = useStrings();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const nowMs = useNow();
  const name = terrace?.name ?? favourite.name;

  function remove() {
    dispatch(favouriteRemoved(favourite.terraceId));
    const undo = { label: words.undo, onPress: () => dispatch(favouriteRestored(favourite)) };
    showToast({ text: words.removed(name), action: undo });
  }

  return (
    <SwipeToRemove onRemove={remove}>
      {terrace ? (
        <TerraceCard terrace={terrace} atMs={nowMs} namesTown corner={<View style={styles.room} />}>
          <SunOutlook terrace={terrace} nowMs={nowMs} />
        </TerraceCard>
      ) : (
        <Card style={styles.gone}>
          <Text variant="heading" tone="quietText" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="small" tone="quietText">
            {terraceWords.gone}
          </Text>
        </Card>
      )}
      <View style={styles.star}>
        <IconButton
          icon="star"
          tone="sunEdge"
          fill="sun"
          label={words.removeNamed(name)}
          onPress={remove}
        />
      </View>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  room: { width: space.xl },
  gone: { gap: 0, paddingRight: 56 },
  star: { position: 'absolute', top: 6, right: 6 },
});
