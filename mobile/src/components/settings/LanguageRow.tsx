import { SHIPPED_LANGUAGES } from '@hcs/core/languages';
import type { Language } from '@hcs/core/languages';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { savePreferences, usePreferences, useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { LANGUAGE_NAMES } from '../../locales/wording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

export function LanguageRow(): ReactElement {
  const t = useT();
  const { run } = useAction();
  const chosen = usePreferences((preferences) => preferences.language);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const nameOf = (language: Language | null): string =>
    language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage');

  return (
    <>
      <Row
        icon="language-outline"
        title={t('settings.language')}
        subtitle={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('settings.language')}
          onClose={close}
          footer={<Button kind="outline" label={t('common.cancel')} onPress={close} />}
        >
          <Card role="radiogroup" aria-label={t('settings.language')}>
            {[null, ...SHIPPED_LANGUAGES].map((language) => (
              <ChoiceRow
                key={language ?? 'device'}
                role="radio"
                title={nameOf(language)}
                checked={language === chosen}
                onPress={() => run(() => savePreferences({ language }).then(close))}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
