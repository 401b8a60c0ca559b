import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerProps } from '../../components/forms/date-picker-props';
import { SIZES, useTheme } from '../../stylesheets/theme';

export const BrowserDatePicker = ({
  mode = 'date',
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement => {
  const theme = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    height: SIZES.touchTarget,
    padding: '0 12px',
    border: `1px solid ${theme.fieldBorder}`,
    borderRadius: SIZES.radius,
    color: theme.text,
    background: 'none',
    font: '16px Inter-Regular',
  };
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
};
