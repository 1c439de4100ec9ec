import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useFormatter, useToday } from '../../hooks/clock';
import { addMonths, getMonth, getMonthStart } from '../../models/months';
import { firstRecordDate } from '../../models/records/healthRecordForm';

interface MonthPickerProps {
  month: string;
  onChange(month: string): void;
}

const monthsPerYear = 12;

/** Steps by one month. A press on the month's name opens a whole year. */
export function MonthPicker({ month, onChange }: MonthPickerProps) {
  const { t } = useTranslation('records');
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatDate(getMonthStart(month), 'monthYear');
  return (
    <Stepper unit="month" month={month} onChange={onChange}>
      <Pressable
        role="button"
        aria-label={t('months.open', { month: name })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
      >
        <AppText variant="compactHeading" className="shrink text-center">
          {name}
        </AppText>
        <Icon glyph={ChevronDown} color="textMuted" size={18} />
      </Pressable>
      <Sheet
        isVisible={isSheetOpen}
        title={t('months.choose')}
        onClose={() => setIsSheetOpen(false)}
      >
        <MonthGrid
          month={month}
          onChange={chosenMonth => {
            setIsSheetOpen(false);
            onChange(chosenMonth);
          }}
        />
      </Sheet>
    </Stepper>
  );
}

function MonthGrid({ month, onChange }: MonthPickerProps) {
  const { t } = useTranslation('records');
  const { formatDate } = useFormatter();
  const currentMonth = getMonth(useToday());
  const [january, setJanuary] = useState(`${month.slice(0, 'YYYY'.length)}-01`);
  const months = Array.from({ length: monthsPerYear }, (_, index) => addMonths(january, index));
  return (
    <>
      <Stepper unit="year" month={january} onChange={setJanuary}>
        <AppText variant="heading" className="flex-1 text-center">
          {t('months.year', { year: january.slice(0, 'YYYY'.length) })}
        </AppText>
      </Stepper>
      <View className="flex-row flex-wrap gap-2">
        {months.map(choice => (
          <Button
            key={choice}
            label={formatDate(getMonthStart(choice), 'shortMonth')}
            variant={choice === month ? 'primary' : 'secondary'}
            isDisabled={choice > currentMonth}
            onPress={() => onChange(choice)}
            className="min-w-[30%] grow"
          />
        ))}
      </View>
    </>
  );
}

function Stepper({
  unit,
  month,
  onChange,
  children,
}: PropsWithChildren<MonthPickerProps & { unit: 'month' | 'year' }>) {
  const { t } = useTranslation('records');
  const currentMonth = getMonth(useToday());
  const step = unit === 'year' ? monthsPerYear : 1;
  const [previous, next] = [addMonths(month, -step), addMonths(month, step)];
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={ChevronLeft}
        label={t(`months.previous.${unit}`)}
        variant="tonal"
        isDisabled={previous < getMonth(firstRecordDate)}
        onPress={() => onChange(previous)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        label={t(`months.next.${unit}`)}
        variant="tonal"
        isDisabled={next > currentMonth}
        onPress={() => onChange(next)}
      />
    </View>
  );
}
