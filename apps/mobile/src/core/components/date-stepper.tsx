import { addLocalDays } from '@railhead/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';

import { useDependencies } from '../dependencies/app-dependencies';
import { formatMessage } from '../i18n/format-message';
import { formatLocalDate } from '../i18n/format-time';
import { AppButton } from './app-button';
import { Column, Row } from './layout';
import { RoundButton } from './round-button';

interface DateStepperProps {
  /** `YYYY-MM-DD`. */
  readonly date: string;
  readonly onChange: (date: string) => void;
  readonly stepDayCount?: number;
  /** Defaults to the formatted `date`. */
  readonly label?: string;
}

/** Selects the day or week that a list shows. */
export function DateStepper({
  date,
  onChange,
  stepDayCount = 1,
  label = formatLocalDate(date),
}: DateStepperProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleConfirm = (pickedDate: string): void => {
    setIsPickerOpen(false);
    onChange(pickedDate);
  };

  return (
    <Row>
      <RoundButton
        icon={ChevronLeft}
        label={formatMessage('date.earlier')}
        onPress={() => onChange(addLocalDays(date, -stepDayCount))}
      />
      <Column fill>
        <AppButton
          variant="text"
          icon={CalendarDays}
          label={label}
          onPress={() => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <DateTimePicker
            mode="date"
            label={formatMessage('date.label')}
            value={date}
            onConfirm={handleConfirm}
            onDismiss={() => setIsPickerOpen(false)}
          />
        )}
      </Column>
      <RoundButton
        icon={ChevronRight}
        label={formatMessage('date.later')}
        onPress={() => onChange(addLocalDays(date, stepDayCount))}
      />
    </Row>
  );
}
