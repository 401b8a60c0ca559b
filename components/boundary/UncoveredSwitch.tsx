import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Land } from '../../models';
import { createThemedStyles } from '../../stylesheets/theme';
import { SwitchRow } from '../generic/SwitchRow';
import { formatCoveredSince } from './coverage-text';

type Props = { land: Land; value: boolean; onChange: (value: boolean) => void };

/** Renders nothing for a land without a boundary. */
export const UncoveredSwitch = ({
  land: { boundary, coveredSince },
  ...switchProps
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('coverage.parts.uncovered');
  return (
    boundary && (
      <SwitchRow
        label={
          coveredSince ? `${label} ${formatCoveredSince(coveredSince)}` : label
        }
        symbol={<View style={styles.swatch} />}
        {...switchProps}
      />
    )
  );
};

const useStyles = createThemedStyles(theme => ({
  swatch: {
    width: 22,
    height: 22,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: theme.uncoveredStroke,
    backgroundColor: theme.uncoveredFill,
  },
}));
