import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../generic/Button';
import { PencilIcon, PentagonIcon } from '../generic/icons';

type Props = {
  hasBoundary: boolean;
  isIconHidden?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export const BoundaryButton = ({
  hasBoundary,
  isIconHidden,
  ...buttonProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const icon = hasBoundary ? PencilIcon : PentagonIcon;
  return (
    <Button
      label={t(hasBoundary ? 'boundary.edit' : 'boundary.draw')}
      icon={isIconHidden ? undefined : icon}
      variant="outline"
      {...buttonProps}
    />
  );
};
