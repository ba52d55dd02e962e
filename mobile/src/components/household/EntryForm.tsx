import { displayNameField } from '@hcs/core/records/fields';
import { LIMITS } from '@hcs/core/records/limits';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useTextField } from '../../hooks/useTextField';
import { space } from '../../theme/metrics';
import { Screen } from '../layout/Screen';
import { TopBar } from '../layout/TopBar';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Box } from '../ui/hosts';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { Notice } from '../ui/Notice';
import { useEntryObstacle } from './useEntryObstacle';

interface Props {
  title: string;
  submitLabel: string;
  busy: boolean;
  problem?: string | null;
  /** The name is undefined while it is not valid, so that the other fields can show their problems too. */
  onSubmit: (displayName: string | undefined) => void;
  children: ReactNode;
}

/** What Create and Join have in common. It closes once the user is in a household, even if the reply was lost. */
export function EntryForm({ title, submitLabel, busy, problem, onSubmit, children }: Props): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const obstacle = useEntryObstacle();
  const inHousehold = useBoardState((state) => state.docs.household !== null);
  const name = useTextField(t('household.yourName'), displayNameField, LIMITS.displayName);
  const nameInput = useRef<TextInput>(null);

  useEffect(() => {
    if (inHousehold && focused) navigation.navigate('Tabs', { screen: 'Household' }, { pop: true });
  }, [inHousehold, focused, navigation]);

  const submit = (): void => {
    const displayName = name.submit();
    if (!displayName) nameInput.current?.focus();
    onSubmit(displayName);
  };

  return (
    <Screen
      header={<TopBar title={title} />}
      footer={
        <>
          {problem && !obstacle ? <Problem>{problem}</Problem> : null}
          <Button
            label={busy ? t('household.waiting') : submitLabel}
            disabled={busy || obstacle !== null}
            onPress={submit}
          />
        </>
      }
    >
      {obstacle && <Notice icon="cloud-offline-outline" message={obstacle} />}
      <Box style={styles.name}>
        <Field
          {...name.field}
          ref={nameInput}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Text variant="small" tone="second">
          {t('household.yourNameHint')}
        </Text>
      </Box>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { gap: space.xs, marginBottom: space.xs } });
