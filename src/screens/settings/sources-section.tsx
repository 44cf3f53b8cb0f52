import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Fragment, type ReactElement } from 'react';

import { Card, Rule } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import { Section } from '@/components/ui/section';
import { Type } from '@/components/ui/type';
import { copy } from '@/localization/copy';
import { useServices } from '@/store/hooks';

const SOURCES = [
  { id: 'norway', url: 'https://www.met.no/en' },
  { id: 'korea', url: 'https://www.weather.go.kr' },
  { id: 'air', url: 'https://www.airkorea.or.kr' },
  { id: 'places', url: 'https://www.geonames.org' },
  { id: 'licence', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

export function SourcesSection(): ReactElement {
  const { koreaKey } = useServices();
  const used = SOURCES.filter(({ id }) => koreaKey || (id !== 'korea' && id !== 'air'));
  return (
    <Section title={copy.sources.title}>
      <Card>
        {used.map(({ id, url }, index) => (
          <Fragment key={id}>
            {index > 0 && <Rule />}
            <LinkRow
              title={copy.sources[id].name}
              caption={copy.sources[id].use}
              leavesApp
              onPress={() => openBrowserAsync(url)}
            />
          </Fragment>
        ))}
      </Card>
      <Type as="small" tone="inkSoft" isCentred>
        {copy.appName} {Constants.expoConfig?.version}
      </Type>
    </Section>
  );
}
