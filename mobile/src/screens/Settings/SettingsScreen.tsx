import type { ReactElement } from 'react';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { PlanSettingsRows } from '../../components/plus/PlanSettingsRows';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { ResetRow } from '../../components/settings/ResetRow';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { savePreferences, usePreferences, useT } from '../../context/preferences';
import { reportFailedWrite } from '../../context/toasts';

export function SettingsScreen(): ReactElement {
  const t = useT();
  const focusMode = usePreferences((preferences) => preferences.focusMode);
  return (
    <Screen>
      <PageTitle tab eyebrow={t('settings.eyebrow')} title={t('tabs.Settings')} />
      <Section title={t('settings.cleaning')}>
        <Card>
          <SwitchRow
            icon="leaf-outline"
            title={t('settings.focusMode')}
            subtitle={t('settings.focusModeHint')}
            value={focusMode}
            onChange={(value) => savePreferences({ focusMode: value }).catch(reportFailedWrite)}
          />
          <LanguageRow />
        </Card>
      </Section>
      <PlanSettingsRows />
      <Section title={t('settings.data')}>
        <Card>
          <ResetRow />
        </Card>
      </Section>
    </Screen>
  );
}
