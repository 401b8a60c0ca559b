import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../generic/AppText';

type Props = {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
};

/** A label above a control, with its error or else its hint below. */
export const Field = ({
  label,
  hint,
  error,
  children,
}: Props): ReactElement => (
  <View style={styles.field}>
    <AppText variant="label" color="accent">
      {label}
    </AppText>
    {children}
    {error !== undefined ? (
      <AppText role="alert" aria-live="polite" variant="label" color="error">
        {error}
      </AppText>
    ) : (
      hint !== undefined && <Caption>{hint}</Caption>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: 6 } });
