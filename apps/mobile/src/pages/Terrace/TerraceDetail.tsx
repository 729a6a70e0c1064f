import type { Terrace } from '@sunny/terraces';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { PageFoot } from '../../components/PageFoot';
import { PageScroll } from '../../components/PageScroll';
import { PageTitle } from '../../components/PageTitle';
import { useStrings } from '../../contexts/LanguageContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useForecast } from '../../hooks/useForecast';
import { describePlace } from '../../i18n/describePlace';
import { joinFacts } from '../../i18n/joinFacts';
import { openDirections } from '../../services/directions';
import { DayCard } from './DayCard';
import { FollowTheSun } from './FollowTheSun';
import { Footnote } from './Footnote';
import { MoreCard } from './MoreCard';
import { ShareButton } from './ShareButton';
import { StarButton } from './StarButton';
import { StateCard } from './StateCard';
import { TimeCard } from './TimeCard';
import { useMarkOnMap } from './useMarkOnMap';
import { ViewCard } from './ViewCard';

export function TerraceDetail({ terrace, isShared }: { terrace: Terrace; isShared: boolean }) {
  const strings = useStrings();
  const showToast = useShowToast();
  const weather = useForecast(terrace);
  useMarkOnMap(terrace, isShared);

  async function giveDirections() {
    if (!(await openDirections(terrace))) showToast({ text: strings.terrace.mapsUnavailable });
  }

  const actions = (
    <>
      <ShareButton terrace={terrace} />
      <StarButton terrace={terrace} />
    </>
  );
  return (
    <Page actions={actions}>
      <PageScroll>
        <PageTitle
          title={terrace.name}
          subtitle={joinFacts(strings.categories[terrace.category], describePlace(terrace))}
        />
        <StateCard terrace={terrace} forecast={weather.forecast} />
        <DayCard terrace={terrace} forecast={weather.forecast} />
        <TimeCard terrace={terrace} weather={weather} />
        <ViewCard terrace={terrace} />
        <Footnote terrace={terrace} />
        <FollowTheSun terrace={terrace} />
        <MoreCard terrace={terrace} />
      </PageScroll>
      <PageFoot>
        <Button icon="navigate" label={strings.terrace.directions} onPress={giveDirections} />
      </PageFoot>
    </Page>
  );
}
