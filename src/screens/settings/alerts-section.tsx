import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, Rule } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/link-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Type } from '@/components/ui/type';
import { selectFollowed } from '@/features/advice/application/select-situation';
import { switchAlert } from '@/features/alerts/application/permission-slice';
import { planAlerts } from '@/features/alerts/domain/plan-alerts';
import { trustedUntil } from '@/features/forecast/domain/freshness';
import { isAnyAlertOn } from '@/features/settings/domain/settings';
import { copy } from '@/localization/copy';
import { formatHour, formatWeekday } from '@/localization/format';
import { AlertPreview } from '@/screens/settings/alert-preview';
import { AlertTimeFields } from '@/screens/settings/alert-time-fields';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';

export function AlertsSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { openSystemSettings, openExactTimingSettings } = useServices().alerts;
  const settings = useAppSelector((state) => state.settings);
  const isDenied = useAppSelector((state) => state.alertPermission === 'denied');
  const words = copy.settings;
  return (
    <Section title={words.alerts}>
      <Card>
        {/* Android 13 and later report 'denied' before the first permission request. */}
        {isDenied && isAnyAlertOn(settings) && (
          <>
            <Notice icon="bell" title={words.denied} />
            <Button
              role="link"
              label={words.enableInSystem}
              look="soft"
              onPress={openSystemSettings}
            />
          </>
        )}
        <SwitchRow
          title={words.morningAlert}
          caption={words.morningAlertHint}
          isOn={settings.alertEnabled}
          onChange={(isOn) => dispatch(switchAlert('alertEnabled', isOn))}
        />
        {settings.alertEnabled && <AlertTimeFields />}
        <Rule />
        <SwitchRow
          title={words.eveningAlert}
          caption={words.eveningAlertHint}
          isOn={settings.tomorrowAlertEnabled}
          onChange={(isOn) => dispatch(switchAlert('tomorrowAlertEnabled', isOn))}
        />
        {!isDenied && <NextAlert />}
        {openExactTimingSettings && isAnyAlertOn(settings) && (
          <LinkRow
            title={words.exactTiming}
            caption={words.exactTimingHint}
            leavesApp
            onPress={openExactTimingSettings}
          />
        )}
      </Card>
    </Section>
  );
}

function NextAlert(): ReactElement | null {
  const followed = useAppSelector(selectFollowed);
  const settings = useAppSelector((state) => state.settings);
  const time = useAppSelector((state) => state.device.time);
  const next = followed && planAlerts(followed, settings, time, 1)[0];
  if (!next) return null;

  const when = `${formatWeekday(next.phoneDate)} ${formatHour(next.hour, next.minute)}`;
  const hasAdvice = followed.situation && next.fireAt < trustedUntil(followed.situation.forecast);
  return (
    <>
      <AlertPreview label={copy.settings.nextAlert(when)} title={next.title} body={next.body} />
      {!hasAdvice && (
        <Type as="small" tone="inkSoft">
          {copy.settings.fallbackHint}
        </Type>
      )}
    </>
  );
}
