import { useState } from 'react';
import { useStrings } from '../../contexts/LanguageContext';
import { useLocation } from '../../contexts/LocationContext';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';
import { Notice } from '../Notice';

export function LocationBanner() {
  const strings = useStrings();
  const { status } = useLocation();
  const { hint, action } = useLocationRemedy();
  const [isDismissed, setIsDismissed] = useState(false);
  if (status !== 'denied' || isDismissed) return null;
  return (
    <Notice
      text={`${strings.location.denied}. ${hint}`}
      action={action}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
