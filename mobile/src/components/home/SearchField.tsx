import { prepareSearch } from '@hcs/core/planner/search';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useBoard } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { radius, size, space } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/themed';
import { typeStyles } from '../../theme/type';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export const SearchField = memo(function SearchField({ query, onChange }: Props): ReactElement {
  const t = useT();
  const board = useBoard();
  const styles = useStyles();
  return (
    <Box style={styles.box}>
      <TextInput
        aria-label={t('home.search')}
        placeholder={t('home.search')}
        placeholderTextColor={usePalette().secondText}
        value={query}
        onFocus={() => prepareSearch(board.state.overview.rooms)}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={[styles.input, query !== '' && styles.clearable]}
      />
      <Box style={styles.glass}>
        <Icon name="search-outline" tone="second" />
      </Box>
      {query !== '' && (
        <IconButton
          icon="close-circle"
          tone="second"
          label={t('home.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </Box>
  );
});

const useStyles = themedStyles((palette) => ({
  box: { justifyContent: 'center' },
  input: {
    fontFamily: typeStyles.body.fontFamily,
    fontSize: typeStyles.body.fontSize,
    color: palette.text,
    minHeight: size.button,
    paddingLeft: 46,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.card,
    boxShadow: `0 8px 16px -8px ${palette.glow}`,
  },
  clearable: { paddingRight: size.button },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xxs },
}));
