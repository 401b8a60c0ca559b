import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { CircleAlertIcon, TriangleAlertIcon, XIcon } from './icons';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.4;

type Props = {
  title?: string;
  message: string;
  severity?: 'warning' | 'error';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

export const Banner = ({
  title,
  message,
  severity = 'warning',
  action,
  onDismiss,
  style,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, styles[severity], style]}
    >
      <View style={styles.icon}>
        {severity === 'error' ? (
          <CircleAlertIcon size={20} color={theme.error} />
        ) : (
          <TriangleAlertIcon size={20} color={theme.paused} />
        )}
      </View>
      <View style={[styles.content, !onDismiss && styles.contentAtEdge]}>
        {title !== undefined && (
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </AppText>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <AppText
              variant="strong"
              color="accent"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label={t('common.dismiss')}
          icon={XIcon}
          color="secondaryText"
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  banner: { flexDirection: 'row', borderRadius: SIZES.radius },
  warning: { backgroundColor: theme.warningPanel },
  error: { backgroundColor: theme.errorPanel },
  icon: { padding: 12, paddingRight: 10 },
  content: { flex: 1, paddingVertical: 12 },
  contentAtEdge: { paddingRight: 12 },
  action: {
    minHeight: SIZES.touchTarget,
    marginTop: -4,
    marginBottom: -12,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
}));
