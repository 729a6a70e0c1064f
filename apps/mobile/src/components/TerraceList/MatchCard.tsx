import { formatTime, MINUTE_MS } from '@sunny/sun';
import { formatDistance, type Filters, type Match } from '@sunny/terraces';
import { useLanguage, useStrings } from '../../contexts/LanguageContext';
import { useAppSelector } from '../../store/hooks';
import { IconLine } from '../IconLine';
import { TerraceCard } from '../TerraceCard';
import { Text } from '../Text';

interface Props {
  match: Match;
  atMs: number;
  mode: Filters['mode'];
  namesTown: boolean;
}

export function MatchCard({ match, atMs, mode, namesTown }: Props) {
  const { terrace, distanceM, untilMs } = match;
  const { sun, time } = useStrings();
  const language = useLanguage();
  const unit = useAppSelector((state) => state.settings.distanceUnit);
  const distance = <Text variant="strong">{formatDistance(distanceM, unit, language)}</Text>;
  return (
    <TerraceCard terrace={terrace} atMs={atMs} namesTown={namesTown} corner={distance}>
      <IconLine icon={mode} variant="strong" tone={mode === 'sun' ? 'sunText' : 'text'}>
        {sun.until[mode](formatTime(untilMs))}
      </IconLine>
      <Text variant="small" tone="quietText">
        {sun.left(time.duration(Math.ceil((untilMs - atMs) / MINUTE_MS)))}
      </Text>
    </TerraceCard>
  );
}
