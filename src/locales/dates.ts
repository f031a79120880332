// Dates in the app's language.
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import i18next from 'i18next';

type Moment = Date | string;

const inPattern = (moment: Moment, pattern: string): string =>
  format(moment, pattern, { locale: i18next.language === 'zh' ? zhCN : enUS });

/** "6 Jan 2027" */
export const dateLabel = (moment: Moment): string =>
  inPattern(moment, i18next.t('common.datePattern'));

export const timeLabel = (moment: Moment): string => inPattern(moment, 'p');

/** "Today", "Yesterday", "Mon, 4 Jan", or the full date in another year. */
export function dayLabel(moment: Moment): string {
  if (isToday(moment)) return i18next.t('common.today');
  if (isYesterday(moment)) return i18next.t('common.yesterday');
  return isThisYear(moment)
    ? inPattern(moment, i18next.t('common.dayPattern'))
    : dateLabel(moment);
}

/** The local day as `YYYY-MM-DD`. */
export const isoDay = (moment: Moment): string => format(moment, 'yyyy-MM-dd');
