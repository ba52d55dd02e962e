import type { Room } from '@hcs/core/records/model';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useSuggestions } from './useSuggestions';

export function SuggestionList({ rooms }: { rooms: readonly Room[] }): ReactElement | null {
  const t = useT();
  const { offered, toggle, add } = useSuggestions(rooms);
  if (!offered) return null;
  if (offered.length === 0) return <Text tone="second">{t('suggestions.allUsed')}</Text>;

  const basics = offered.filter(({ template }) => template.basic);
  const allAdded = basics.every(({ added }) => added);
  return (
    <>
      <Text tone="second">{t('suggestions.intro')}</Text>
      {basics.length > 0 && (
        <Button
          kind="outline"
          icon={allAdded ? 'checkmark' : 'sparkles-outline'}
          label={t(allAdded ? 'suggestions.basicsAdded' : 'suggestions.addBasics')}
          onPress={() => add(basics)}
        />
      )}
      {rooms.map((room) => (
        <Section key={room.id} title={room.name}>
          <Card>
            {offered
              .filter(({ roomId }) => roomId === room.id)
              .map((suggestion) => {
                const { id, name, minutes, frequency } = suggestion.template;
                return (
                  <ChoiceRow
                    key={id}
                    title={name}
                    subtitle={`${t('common.minutes', { count: minutes })} · ${t(`frequency.${frequency}`)}`}
                    checked={suggestion.added}
                    onPress={() => toggle(suggestion)}
                  />
                );
              })}
          </Card>
        </Section>
      ))}
    </>
  );
}
