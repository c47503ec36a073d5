import type { CSSProperties, ReactElement } from 'react';
import { colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { typography } from '@/constants/typography';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange, disabled }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="9999-12-31"
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  padding: `0 ${space.md}px`,
  border: 0,
  borderRadius: radius.md,
  background: 'none',
  color: colors.ink,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
