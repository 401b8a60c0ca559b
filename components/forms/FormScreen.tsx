import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIZES } from '../../stylesheets/theme';
import { Screen } from '../app/Screen';
import { Caption, Heading } from '../generic/AppText';
import { SaveFooter } from './SaveFooter';
import type { SaveFooterProps } from './SaveFooter';

type Props = SaveFooterProps & {
  title: string;
  subtitle?: string;
  children: ReactNode;
};

export const FormScreen = ({
  title,
  subtitle,
  children,
  ...footerProps
}: Props): ReactElement => (
  <Screen isForm footer={<SaveFooter {...footerProps} />}>
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View>
        <Heading variant="title">{title}</Heading>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </View>
      {children}
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: 18, padding: SIZES.screenPadding },
});
