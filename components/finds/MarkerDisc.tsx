import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkerIcon, MarkerStyle } from '../../models';
import { commonStyles, MAP_COLORS } from '../../stylesheets/theme';
import {
  AmphoraIcon,
  CoinsIcon,
  GemIcon,
  HammerIcon,
  StarIcon,
  TrashIcon,
} from '../generic/icons';
import type { IconComponent } from '../generic/icons';

const ICONS: Record<MarkerIcon, IconComponent> = {
  coins: CoinsIcon,
  hammer: HammerIcon,
  gem: GemIcon,
  amphora: AmphoraIcon,
  trash: TrashIcon,
  star: StarIcon,
};

type Props = Pick<MarkerStyle, 'markerColor'> & {
  markerIcon?: MarkerIcon;
  size?: number;
};

export const MarkerDisc = ({
  markerColor,
  markerIcon,
  size = 30,
}: Props): ReactElement => {
  const Icon = markerIcon && ICONS[markerIcon];
  return (
    <View
      style={[
        commonStyles.centered,
        styles.disc,
        { width: size, height: size, backgroundColor: markerColor },
      ]}
    >
      {Icon && <Icon size={size * 0.54} color={MAP_COLORS.markerRing} />}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    borderRadius: 999,
    borderWidth: 2,
    borderColor: MAP_COLORS.markerRing,
  },
});
