import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZES } from '../../stylesheets/theme';
import { Heading } from '../generic/AppText';
import { Banner } from '../generic/Banner';
import { Button } from '../generic/Button';
import { Screen } from '../app/Screen';
import type { SaveControls } from './use-entity-form';

type Props = SaveControls & {
  title: string;
  isSaveDisabled?: boolean;
  children: ReactNode;
};

export const FormScreen = ({
  title,
  saveForm,
  hasSaveError,
  isSaveDisabled,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen
      isForm
      footer={
        <>
          {hasSaveError && (
            <Banner severity="error" message={t('errors.save')} />
          )}
          <Button
            label={t('common.save')}
            disabled={isSaveDisabled}
            onPress={() => saveForm()}
            style={styles.save}
          />
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Heading variant="title">{title}</Heading>
        {children}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 18, padding: SIZES.screenPadding },
  save: { minHeight: SIZES.recordingControl },
});
