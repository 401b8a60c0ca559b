import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { textStyles } from '../../stylesheets/typography';
import { IconButton } from '../generic/IconButton';
import { SearchIcon, XIcon } from '../generic/icons';

type Props = { value: string; onChange: (value: string) => void };

export const EventSearchField = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={t('events.search')}
        placeholder={t('events.search')}
        placeholderTextColor={theme.secondaryText}
        value={value}
        onChangeText={onChange}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        style={[textStyles.input, styles.input]}
      />
      <View style={styles.icon}>
        <SearchIcon size={20} color={theme.secondaryText} />
      </View>
      {value !== '' && (
        <IconButton
          label={t('events.clearSearch')}
          icon={XIcon}
          color="secondaryText"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  field: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: SIZES.touchTarget,
    paddingLeft: 40,
    paddingRight: SIZES.touchTarget,
    borderRadius: SIZES.radius,
    color: theme.text,
    backgroundColor: theme.panel,
  },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
