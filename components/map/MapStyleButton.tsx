import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAP_STYLES } from '../../models';
import type { MapStyle } from '../../models';
import { useServices } from '../app/app-context';
import { useShowDialog } from '../generic/DialogProvider';
import { LayersIcon } from '../generic/icons';
import { MapButton } from './MapButton';

/** One map's style, which starts as the default from Settings. */
export const useMapStyle = (): [MapStyle, (mapStyle: MapStyle) => void] =>
  useState(useServices().settings.store.getState().defaultMapStyle);

type Props = {
  value: MapStyle;
  onChange: (value: MapStyle) => void;
};

export const MapStyleButton = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const openMenu = (): void => {
    showDialog({
      title: t('map.style'),
      items: MAP_STYLES.map(mapStyle => ({
        label: t(`map.styles.${mapStyle}`),
        isSelected: mapStyle === value,
        onPress: () => onChange(mapStyle),
      })),
    });
  };
  return (
    <MapButton label={t('map.style')} icon={LayersIcon} onPress={openMenu} />
  );
};
