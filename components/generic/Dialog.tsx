import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { createThemedStyles, useTheme } from '../../stylesheets/theme';
import { AppText, Heading } from './AppText';
import { DoubleTapBoundary } from './DoubleTapBoundary';
import { GuardedPressable } from './Touchable';

export type DialogProps = {
  title: string;
  message?: string;
  /** Replaces `children` with an activity indicator, and prevents dismissal. */
  isBusy?: boolean;
  /** Distance of the card above the center of the screen. */
  offsetDp?: number;
  isVisible?: boolean;
  onDismiss: () => void;
  /** Called after `isVisible` becomes false, once the system has removed the modal. */
  onHidden?: () => void;
  children?: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
};

export const Dialog = ({
  title,
  message,
  isBusy,
  offsetDp = 0,
  isVisible = true,
  onDismiss,
  onHidden,
  children,
  footer,
}: DialogProps): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  // Only iOS reports a dismissal, and only of a modal that it has presented.
  const [reportsDismissal] = useState(Platform.OS === 'ios' && isVisible);
  useEffect(() => {
    if (!isVisible && !reportsDismissal) {
      onHidden?.();
    }
  }, [isVisible, reportsDismissal, onHidden]);
  const dismissDialog = isBusy ? noop : onDismiss;
  const body = isBusy ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={theme.accent}
    />
  ) : (
    children
  );
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      onRequestClose={dismissDialog}
      onDismiss={reportsDismissal ? onHidden : undefined}
    >
      <DoubleTapBoundary style={styles.scrim}>
        <View
          accessibilityViewIsModal
          style={[styles.card, { marginBottom: 2 * offsetDp }]}
        >
          <ScrollView contentContainerStyle={styles.content} bounces={false}>
            <Heading color="text">{title}</Heading>
            {message !== undefined && (
              <AppText color="secondaryText">{message}</AppText>
            )}
            {body && <View style={styles.body}>{body}</View>}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <GuardedPressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={dismissDialog}
        />
      </DoubleTapBoundary>
    </Modal>
  );
};

const useStyles = createThemedStyles(theme => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    backgroundColor: theme.scrim,
  },
  card: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    paddingBottom: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: theme.divider,
    backgroundColor: theme.surface,
  },
  content: { gap: 8, padding: 20, paddingBottom: 8 },
  body: { gap: 8, marginTop: 8 },
  footer: { gap: 8, paddingHorizontal: 20, paddingVertical: 8 },
}));
