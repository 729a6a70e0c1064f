import { useNavigation } from '@react-navigation/native';
import { CATEGORIES, type Category, type Filters } from '@sunny/terraces';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { PageFoot } from '../../components/PageFoot';
import { PageScroll } from '../../components/PageScroll';
import { PageTitle } from '../../components/PageTitle';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStrings } from '../../contexts/LanguageContext';
import { filtersChanged, filtersReset } from '../../store/filtersSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { TickRow } from './TickRow';

const STAYS = [0, 30, 60, 120] as const;

export function FiltersPage() {
  const { filters: words, time, categories } = useStrings();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.filters);
  const change = (changes: Partial<Filters>) => dispatch(filtersChanged(changes));
  const tick = (category: Category, isOn: boolean) =>
    change({
      categories: CATEGORIES.filter((each) =>
        each === category ? isOn : filters.categories.includes(each),
      ),
    });
  const reset = (
    <Touchable onPress={() => dispatch(filtersReset())} style={styles.reset}>
      <Text variant="strong" tone="sunText">
        {words.reset}
      </Text>
    </Touchable>
  );
  return (
    <Page actions={reset}>
      <PageScroll>
        <PageTitle title={words.title} />
        <Section title={words.stayLabel[filters.mode]}>
          <Segmented
            label={words.stayLabel[filters.mode]}
            values={STAYS}
            value={filters.minStayMinutes}
            nameOf={(minutes) => (minutes ? time.duration(minutes) : words.anyStay)}
            onChange={(minStayMinutes) => change({ minStayMinutes })}
          />
        </Section>
        <Section title={words.kindLabel}>
          <View>
            {CATEGORIES.map((category) => (
              <TickRow
                key={category}
                label={categories[category]}
                isOn={filters.categories.includes(category)}
                onChange={(isOn) => tick(category, isOn)}
              />
            ))}
          </View>
        </Section>
        <Card style={styles.choices}>
          {(['openOnly', 'confirmedOnly'] as const).map((name) => (
            <TickRow
              key={name}
              label={words[name]}
              hint={words[`${name}Hint`]}
              isOn={filters[name]}
              onChange={(isOn) => change({ [name]: isOn })}
            />
          ))}
        </Card>
      </PageScroll>
      <PageFoot>
        <Button label={words.done} onPress={navigation.goBack} />
      </PageFoot>
    </Page>
  );
}

const styles = StyleSheet.create({
  reset: { justifyContent: 'center', paddingHorizontal: space.md },
  choices: { gap: space.lg },
});
