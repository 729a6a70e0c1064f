import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../contexts/LanguageContext';
import { IconButton } from './IconButton';

export function FiltersButton({ isFloating = false }: { isFloating?: boolean }) {
  const navigation = useNavigation();
  const strings = useStrings();
  return (
    <IconButton
      icon="filters"
      label={strings.filters.title}
      isFloating={isFloating}
      onPress={() => navigation.navigate('Filters')}
    />
  );
}
