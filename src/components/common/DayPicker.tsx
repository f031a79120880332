// Picks a day with the system's compact date picker.
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { hue } from '../../constants/tokens';
import { isoDay } from '../../locales/dates';

export interface DayPickerProps {
  label: string;
  /** `YYYY-MM-DD` */
  day: string;
  onChange: (day: string) => void;
}

export const DayPicker: React.FC<DayPickerProps> = ({
  label,
  day,
  onChange,
}) => {
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      mode="date"
      display="compact"
      locale={i18n.language}
      accentColor={hue.accent}
      accessibilityLabel={label}
      value={parseISO(day)}
      onValueChange={(_event, date) => onChange(isoDay(date))}
    />
  );
};
