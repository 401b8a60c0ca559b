import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { textStyles } from '../../stylesheets/typography';
import { IconButton } from './IconButton';
import { SearchIcon, XIcon } from './icons';

type Props = {
  label: string;
  value: string;
  onChange: (value: string) => void;
};

export const SearchField = ({
  label,
  value,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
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
          label={t('common.clearSearch')}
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
