import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@hcs/core/sync/inviteCode';
import { useId } from 'react';
import type { ReactElement } from 'react';
import { CodeField } from 'react-native-confirmation-code-field';
import { useT } from '../../context/preferences';
import { radius, size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

interface Props {
  code: string;
  problem: string | null;
  onChange: (code: string) => void;
}

export function InviteCodeField({ code, problem, onChange }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const problemId = useId();
  return (
    <Box style={styles.field}>
      <Text variant="smallStrong" tone="second">
        {t('household.code.title')}
      </Text>
      <CodeField
        aria-label={t('household.code.title')}
        aria-invalid={problem !== null}
        aria-describedby={problem ? problemId : undefined}
        cellCount={INVITE_CODE_LENGTH}
        // The stock limit is the number of cells, which would cut a pasted code that has spaces or words around it.
        maxLength={undefined}
        // With the caret hidden, a phone shows no Paste menu on an empty field.
        caretHidden={false}
        autoComplete="off"
        blurOnSubmit
        returnKeyType="done"
        value={code}
        onChangeText={(typed) => onChange(normalizeInviteCode(typed).slice(0, INVITE_CODE_LENGTH))}
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <Box
            key={index}
            aria-hidden
            style={[
              styles.cell,
              index === INVITE_CODE_LENGTH / 2 && styles.secondGroup,
              problem !== null && styles.invalid,
              isFocused && styles.focused,
            ]}
          >
            <Text variant="subheading" maxFontSizeMultiplier={1.3} style={styles.symbol}>
              {symbol}
            </Text>
          </Box>
        )}
      />
      {problem ? <Problem id={problemId}>{problem}</Problem> : null}
      <Text variant="small" tone="second">
        {t('household.join.hint')}
      </Text>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  cells: { gap: space.xxs },
  cell: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
  },
  // Eight cells share one line whatever the text size, so a letter cannot grow as far as other text.
  symbol: { fontSize: 20, lineHeight: 28 },
  secondGroup: { marginLeft: space.sm },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1.5px ${palette.accent}` },
  invalid: { borderColor: palette.dangerText },
}));
