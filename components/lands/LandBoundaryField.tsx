import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Land } from '../../models';
import { useUnits } from '../app/app-context';
import { BoundaryButton } from '../boundary/BoundaryButton';
import { formatBoundarySize } from '../boundary/coverage-text';
import { Field } from '../forms/Field';
import { Caption } from '../generic/AppText';
import { useLand } from './land-queries';

type Props = {
  /** As it was when the form opened; undefined for a new land. */
  land?: Land;
  onPress: () => void;
};

export const LandBoundaryField = ({ land, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const boundary = (useLand(land?.id ?? null).data ?? land)?.boundary ?? null;
  return (
    <Field label={t('boundary.fieldLabel')}>
      <Caption>
        {boundary
          ? formatBoundarySize(boundary, units)
          : t('boundary.invitation')}
        {!land && ` ${t('boundary.savesLandFirst')}`}
      </Caption>
      <BoundaryButton hasBoundary={boundary !== null} onPress={onPress} />
    </Field>
  );
};
