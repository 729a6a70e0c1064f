import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { useStrings } from '../../contexts/LanguageContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { distanceUnitChosen, languageChosen } from '../../store/settingsSlice';

const UNITS = ['m', 'km'] as const;
const LANGUAGES = ['system', 'en', 'nl'] as const;

export function Preferences() {
  const { settings } = useStrings();
  const dispatch = useAppDispatch();
  const unit = useAppSelector((state) => state.settings.distanceUnit);
  const language = useAppSelector((state) => state.settings.language);
  return (
    <>
      <Section title={settings.units}>
        <Segmented
          label={settings.units}
          values={UNITS}
          value={unit}
          nameOf={(value) => settings.unitNames[value]}
          onChange={(value) => dispatch(distanceUnitChosen(value))}
        />
      </Section>
      <Section title={settings.language}>
        <Segmented
          label={settings.language}
          values={LANGUAGES}
          value={language}
          nameOf={(value) => settings.languageNames[value]}
          onChange={(value) => dispatch(languageChosen(value))}
        />
      </Section>
    </>
  );
}
