import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKER_ICONS } from '../../models';
import type { MarkerStyle } from '../../models';
import { MARKER_COLORS } from '../../models/markers';
import type { MarkerColorName } from '../../models/markers';
import { ChoiceField } from '../forms/ChoiceField';
import { MarkerDisc } from './MarkerDisc';
import { useIsNarrow } from '../generic/use-is-narrow';

type Props = {
  value: MarkerStyle;
  onChange: (changes: Partial<MarkerStyle>) => void;
};

export const MarkerFields = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <>
      <ChoiceField
        label={t('finds.markerColor')}
        columnCount={4}
        isSymbolOnly
        options={Object.entries(MARKER_COLORS).map(([name, markerColor]) => ({
          value: markerColor,
          label: t(`finds.colors.${name as MarkerColorName}`),
          symbol: <MarkerDisc markerColor={markerColor} />,
        }))}
        value={value.markerColor}
        onChange={markerColor => onChange({ markerColor })}
      />
      <ChoiceField
        label={t('finds.markerIcon')}
        columnCount={isNarrow ? 3 : 6}
        isSymbolOnly
        options={MARKER_ICONS.map(markerIcon => ({
          value: markerIcon,
          label: t(`finds.icons.${markerIcon}`),
          symbol: (
            <MarkerDisc
              markerColor={value.markerColor}
              markerIcon={markerIcon}
            />
          ),
        }))}
        value={value.markerIcon}
        onChange={markerIcon => onChange({ markerIcon })}
      />
    </>
  );
};
