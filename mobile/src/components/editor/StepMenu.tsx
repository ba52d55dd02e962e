import { moveStep } from '@hcs/core/editor/form';
import type { FormStep } from '@hcs/core/editor/form';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface Props {
  steps: readonly FormStep[];
  id: string;
  onChange: (steps: FormStep[]) => void;
  onClose: () => void;
}

export function StepMenu({ steps, id, onChange, onClose }: Props): ReactElement {
  const t = useT();
  const index = steps.findIndex((step) => step.id === id);
  const choose = (changed: FormStep[]): void => {
    onChange(changed);
    onClose();
  };

  return (
    <Sheet
      title={t('editor.step', { number: index + 1 })}
      message={steps[index]?.text}
      onClose={onClose}
      footer={<Button kind="outline" label={t('common.cancel')} onPress={onClose} />}
    >
      <Card>
        <Row
          icon="arrow-up"
          title={t('editor.moveUp')}
          trailing={null}
          disabled={index === 0}
          onPress={() => choose(moveStep(steps, id, index - 1))}
        />
        <Row
          icon="arrow-down"
          title={t('editor.moveDown')}
          trailing={null}
          disabled={index === steps.length - 1}
          onPress={() => choose(moveStep(steps, id, index + 1))}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('common.delete')}
          trailing={null}
          onPress={() => choose(steps.filter((step) => step.id !== id))}
        />
      </Card>
    </Sheet>
  );
}
