// Picks a day with the browser's date input.
import React from 'react';
import { corner, gap, hue, TOUCH } from '../../constants/tokens';
import type { DayPickerProps } from './DayPicker';

const LOOK = {
  minHeight: TOUCH,
  padding: `0 ${gap.s}px`,
  border: 0,
  borderRadius: corner.s,
  background: String(hue.well),
  color: String(hue.ink),
  font: '16px system-ui',
};

export const DayPicker: React.FC<DayPickerProps> = ({
  label,
  day,
  onChange,
}) => (
  <input
    type="date"
    aria-label={label}
    max="9999-12-31"
    value={day}
    onChange={({ target }) => target.value && onChange(target.value)}
    style={LOOK}
  />
);
