import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import type { RootRoutes } from '../../navigation/routes';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

interface Props {
  /** The purchase reaches a family group, or came from one. */
  shared: boolean;
  /** What could end Plus. Nothing ends one's own Lifetime. */
  ending: 'sharing' | 'subscription' | null;
}

export function GoodToKnow({ shared, ending }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  return (
    <Section title={t('goodToKnow.title')}>
      <Card>
        {shared && (
          <Row
            icon="lock-closed-outline"
            title={t('goodToKnow.private')}
            subtitle={t('goodToKnow.privateHint')}
          />
        )}
        <Row
          icon="home-outline"
          title={t('goodToKnow.chores')}
          subtitle={t('goodToKnow.choresHint')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Household' })}
        />
        {ending && (
          <Row
            icon="shield-checkmark-outline"
            title={t(`goodToKnow.${ending}Ends`)}
            subtitle={t('goodToKnow.endsHint')}
          />
        )}
      </Card>
    </Section>
  );
}
