import type { FormStep } from '@hcs/core/editor/form';
import { originalSteps, previewReset } from '@hcs/core/editor/reset';
import type { Task } from '@hcs/core/records/model';
import { loadTemplates } from '@hcs/core/templates/catalogue';
import type { ReactElement } from 'react';
import { useWording } from '../../context/preferences';
import { useLoaded } from '../../hooks/useLoaded';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const LISTS = [
  ['going', 'remove-circle-outline', 'danger'],
  ['returning', 'add-circle-outline', 'green'],
] as const;

interface Props {
  task: Task;
  /** As they are in the form, saved or not. */
  steps: readonly FormStep[];
  onConfirm: (originals: readonly string[]) => void;
  onClose: () => void;
}

export function ResetSheet({ task, steps, onConfirm, onClose }: Props): ReactElement | null {
  const { t, language } = useWording();
  const templates = useLoaded(loadTemplates, language);
  if (!templates) return null;

  const originals = originalSteps(task, templates);
  if (!originals) {
    return (
      <Sheet
        title={t('resetSteps.title')}
        message={t('resetSteps.needsUpdate')}
        onClose={onClose}
        footer={<Button kind="outline" label={t('common.close')} onPress={onClose} />}
      />
    );
  }

  const preview = previewReset(
    steps.map(({ text }) => text),
    originals,
  );
  const sameWords = preview.going.length + preview.returning.length === 0;
  return (
    <ConfirmSheet
      title={t('resetSteps.title')}
      message={t(task.templateId ? 'resetSteps.toTemplate' : 'resetSteps.toFirstSaved')}
      confirmLabel={t('resetSteps.action')}
      onConfirm={() => onConfirm(originals)}
      onClose={onClose}
    >
      {LISTS.filter(([list]) => preview[list].length > 0).map(([list, icon, tone]) => (
        <Section key={list} title={t(`resetSteps.${list}`)}>
          <Card role="group" aria-label={t(`resetSteps.${list}`)}>
            {preview[list].map((words, index) => (
              <Row key={index} titleVariant="body" title={words} leading={<Icon name={icon} tone={tone} />} />
            ))}
          </Card>
        </Section>
      ))}
      {sameWords && (
        <Text variant="smallStrong">
          {t(preview.changesAnything ? 'resetSteps.orderOnly' : 'resetSteps.nothing')}
        </Text>
      )}
      {task.hazards.length > 0 && (
        <Text variant="small" tone="second">
          {t('resetSteps.lockedStay')}
        </Text>
      )}
    </ConfirmSheet>
  );
}
