import type { ReactElement } from 'react';
import type { CalendarDate } from '../../models';
import { parseCalendarDate } from '../../models/calendar-date';
import { useFieldStyles } from '../../stylesheets/fields';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { formatDate } from '../../translation/locale-formats';
import { AppText } from '../generic/AppText';
import { CalendarIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';

type Props = {
  value: CalendarDate;
  accessibilityLabel: string;
  onPress: () => void;
};

/** The field for a date picker that opens as a dialog. */
export const DateButton = ({
  value,
  accessibilityLabel,
  onPress,
}: Props): ReactElement => {
  const dateText = formatDate(parseCalendarDate(value));
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${dateText}`}
      style={[useFieldStyles().box, commonStyles.row]}
      onPress={onPress}
    >
      <AppText style={commonStyles.fill}>{dateText}</AppText>
      <CalendarIcon size={20} color={useTheme().accent} />
    </Touchable>
  );
};
