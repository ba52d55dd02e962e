import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useWording } from '../../context/preferences';
import { useLoaded } from '../../hooks/useLoaded';
import { loadLegalText } from '../../locales/legal';
import type { ScreenProps } from '../../navigation/routes';
import type { LegalPage } from './routes';

export function LegalScreen({ route }: Pick<ScreenProps<LegalPage>, 'route'>): ReactElement {
  const { t, language } = useWording();
  const sections = useLoaded(loadLegalText, language)?.[route.name] ?? {};
  return (
    <Screen header={<TopBar title={t(`legal.${route.name}`)} />}>
      {Object.entries(sections).map(([title, facts]) => (
        <Section key={title} title={title}>
          <Card padded>
            {facts.map((fact) => (
              <Text key={fact}>{fact}</Text>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
