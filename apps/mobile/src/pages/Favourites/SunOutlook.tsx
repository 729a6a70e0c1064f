import { nextSun, sunStateAt, wallClock } from '@sunny/sun';
import type { Terrace } from '@sunny/terraces';
import { IconLine } from '../../components/IconLine';
import { Text } from '../../components/Text';
import { useStrings } from '../../contexts/LanguageContext';
import { formatSpan } from '../../i18n/formatSpan';

/** The terrace's state right now, and its running or next interval. */
export function SunOutlook({ terrace, nowMs }: { terrace: Terrace; nowMs: number }) {
  const { sun } = useStrings();
  const states = {
    sunny: { icon: 'sun', tone: 'sunText', children: sun.inSun },
    shade: { icon: 'shade', tone: 'text', children: sun.inShade },
    night: { icon: 'moon', tone: 'text', children: sun.down },
  } as const;
  const next = nextSun(terrace, nowMs);
  const isToday = next && wallClock(next.startMs).date === wallClock(nowMs).date;
  return (
    <>
      <IconLine variant="strong" {...states[sunStateAt(terrace, nowMs)]} />
      <Text variant="small" tone="quietText">
        {next ? sun[isToday ? 'interval' : 'intervalTomorrow'](formatSpan(next)) : sun.noneSoon}
      </Text>
    </>
  );
}
