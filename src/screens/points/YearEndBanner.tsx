import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { countDaysBetween } from '../../models/dates';

const warningDayCount = 14;

/** Warns in late March that points expire, including those for the steps of 31 March. */
export function YearEndBanner({ summary }: { summary: Schemas['PointsSummary'] }) {
  const { t } = useTranslation('points');
  if (countDaysBetween(summary.date, summary.expiresOn) > warningDayCount) {
    return null;
  }
  return <Banner icon={CalendarClock} title={t('yearEnd.title')} message={t('yearEnd.message')} />;
}
