import { LIMITS } from '@hcs/core/records/limits';
import type { Household } from '@hcs/core/records/model';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { showToast } from '../../context/toasts';
import { shareText } from '../../platform/shareText';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ServerSheet } from './ServerSheet';

interface Props {
  household: Household;
  owner: boolean;
}

export function InviteCard({ household: { code, members, ownerHasPlus }, owner }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const [regenerating, setRegenerating] = useState(false);
  const grouped = `${code.slice(0, 4)} ${code.slice(4)}`;

  const copy = async (text: string, message: string): Promise<void> => {
    const copied = await setStringAsync(text).catch(() => false);
    showToast({ message: copied ? message : t('household.code.notCopied') });
  };
  const share = async (): Promise<void> => {
    const invitation = t('household.code.invitation', { app: t('common.appName'), code: grouped });
    if (!(await shareText(invitation).catch(() => false)))
      await copy(invitation, t('household.code.invitationCopied'));
  };

  return (
    <Section title={t('household.code.title')}>
      <Card padded>
        <Box style={styles.box}>
          <Text selectable variant="title" tone="green" centred style={styles.code}>
            {grouped}
          </Text>
        </Box>
        {ownerHasPlus && (
          <Text variant="small" tone="second" centred>
            {t(members.length < LIMITS.householdMembers ? 'household.code.hint' : 'household.code.full')}
          </Text>
        )}
        <ButtonPair>
          <Button
            kind="outline"
            icon="copy-outline"
            label={t('household.code.copy')}
            onPress={() => copy(code, t('household.code.copied'))}
          />
          <Button icon="share-outline" label={t('household.code.share')} onPress={share} />
        </ButtonPair>
        {owner && (
          <Button
            kind="plain"
            label={t('household.code.regenerate')}
            onPress={() => setRegenerating(true)}
            style={styles.regenerate}
          />
        )}
      </Card>
      {regenerating && (
        <ServerSheet
          title={t('household.code.regenerateTitle')}
          message={t('household.code.regenerateMessage')}
          confirmLabel={t('household.code.regenerateConfirm')}
          work={(syncer) => syncer.regenerateCode()}
          onClose={() => setRegenerating(false)}
        />
      )}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
    backgroundColor: palette.greenPalest,
  },
  code: { letterSpacing: 4 },
  regenerate: { marginVertical: -space.xxs },
}));
