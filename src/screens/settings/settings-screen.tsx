import { useState, type ReactElement } from 'react';

import { Card, Rule } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { PageHeader } from '@/components/ui/page-header';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Toast } from '@/components/ui/toast';
import { settingsChanged } from '@/features/settings/application/settings-slice';
import { copy } from '@/localization/copy';
import { AdsSection } from '@/screens/settings/ads-section';
import { AdviceSection } from '@/screens/settings/advice-section';
import { AlertsSection } from '@/screens/settings/alerts-section';
import { Choice } from '@/screens/settings/choice';
import { SourcesSection } from '@/screens/settings/sources-section';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { ads } = useServices();
  const characterOn = useAppSelector((state) => state.settings.characterOn);
  const [toast, setToast] = useState<string>();
  const words = copy.settings;
  return (
    <Page
      header={<PageHeader title={words.title} />}
      footer={toast ? <Toast text={toast} onGone={() => setToast(undefined)} /> : undefined}
    >
      <AdviceSection />
      <AlertsSection />
      <Section title={words.display}>
        <Card>
          <SwitchRow
            title={words.character}
            caption={words.characterHint}
            isOn={characterOn}
            onChange={(isOn) => dispatch(settingsChanged({ characterOn: isOn }))}
          />
          <Rule />
          <Choice setting="theme" label={words.theme} options={words.themes} />
          <Choice setting="unit" label={words.unit} options={words.units} />
        </Card>
      </Section>
      {ads && <AdsSection rewarded={ads.rewarded} onMessageChange={setToast} />}
      <SourcesSection />
    </Page>
  );
}
