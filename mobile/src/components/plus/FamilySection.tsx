import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const STEPS = [
  ['invite', 'person-add-outline'],
  ['share', 'toggle-outline'],
  ['open', 'phone-portrait-outline'],
] as const;

/** For a buyer whose product the store shares. All of it happens in the store, which tells the app nothing of it. */
export function FamilySection(): ReactElement {
  const t = useT();
  return (
    <Section title={t('letFamilyIn.title')}>
      <Card>
        {STEPS.map(([step, icon]) => (
          <Row
            key={step}
            icon={icon}
            title={t(`letFamilyIn.${step}.title`)}
            subtitle={t(`letFamilyIn.${step}.hint`)}
          />
        ))}
      </Card>
    </Section>
  );
}
