import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useLayout } from '../../contexts/LayoutContext';
import { useLocation } from '../../contexts/LocationContext';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { space } from '../../theme/tokens';
import { Notice } from '../Notice';
import { CloudBadge } from './CloudBadge';
import { SunDial } from './SunDial';

/** The location banner, the cloud badge and the sun dial. A short screen fits the banner or the others. */
export function MapSigns() {
  const strings = useStrings();
  const { isShort } = useLayout();
  const { status } = useLocation();
  const { hint, action } = useLocationRemedy();
  const [isDismissed, setIsDismissed] = useState(false);
  const hasBanner = status === 'denied' && !isDismissed;
  return (
    <>
      {hasBanner && (
        <Notice
          text={`${strings.location.denied}. ${hint}`}
          action={action}
          onDismiss={() => setIsDismissed(true)}
        />
      )}
      {!(hasBanner && isShort) && (
        <View style={styles.sky}>
          <CloudBadge />
          <SunDial />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sky: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, pointerEvents: 'none' },
});
