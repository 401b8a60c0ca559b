import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { NavigationBar } from './NavigationBar';
import type { NavigationBarProps } from './NavigationBar';
import { ChevronLeftIcon } from '../generic/icons';
import { RecordingBar } from '../recording/RecordingBar';
import { RecordingNotices } from '../recording/RecordingNotices';

type Props = NavigationBarProps & {
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Omits the recording notices, which leave a form no room above the keyboard. */
  isForm?: boolean;
  children: ReactNode;
};

/** The frame of every screen except the Event map. `leftAction` defaults to Back. */
export const Screen = ({
  leftAction,
  rightAction,
  footer,
  isForm,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <NavigationBar
        leftAction={
          leftAction ?? {
            label: t('common.back'),
            icon: ChevronLeftIcon,
            onPress: () => navigation.goBack(),
          }
        }
        rightAction={rightAction}
      />
      <RecordingBar />
      {!isForm && <RecordingNotices bannerStyle={styles.notice} />}
      <View style={[commonStyles.fill, { marginBottom: insets.bottom }]}>
        <View style={commonStyles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.background },
  notice: { borderRadius: 0, paddingLeft: 4 },
  footer: {
    gap: 8,
    paddingHorizontal: SIZES.screenPadding,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: theme.divider,
  },
}));
