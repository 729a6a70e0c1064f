import { Platform } from 'react-native';
import { Page } from '../../components/Page';
import { PageScroll } from '../../components/PageScroll';
import { PageTitle } from '../../components/PageTitle';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { WidgetPreview } from '../../components/WidgetPreview';
import { useStrings } from '../../contexts/LanguageContext';
import { appConfig } from '../../services/appConfig';
import { Credits } from './Credits';
import { DatasetFacts } from './DatasetFacts';
import { Notes } from './Notes';
import { Preferences } from './Preferences';

export function SettingsPage() {
  const { tabs, settings, terrace, appName } = useStrings();
  const { ios, android, web } = settings.widgetHow;
  return (
    <Page isTab>
      <PageScroll>
        <PageTitle isTab title={tabs.settings} />
        <Preferences />
        <Section title={settings.widget}>
          <WidgetPreview />
          <Text variant="small">{Platform.select({ ios, android, default: web })}</Text>
        </Section>
        <DatasetFacts />
        <Notes title={settings.privacy} lead={settings.privacyLead} notes={settings.privacyNotes} />
        <Notes title={settings.limits} lead={terrace.footnote} notes={settings.limitNotes} />
        <Credits />
        <Text variant="caption" tone="quietText" style={{ textAlign: 'center' }}>
          {appName} {appConfig.version}
        </Text>
      </PageScroll>
    </Page>
  );
}
