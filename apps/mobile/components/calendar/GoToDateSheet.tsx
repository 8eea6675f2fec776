import { getMonthIndex, getMonthStart } from '@waxwing/core/calendar/days';
import { IconButton, Row, Sheet, Text } from '@waxwing/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCalendarDay } from './eventText.model';
import { MonthGrid } from './MonthGrid';

interface MonthPickerProps {
  selectedDay: number;
  today: number;
  onSelectDay: (day: number) => void;
}

function MonthPicker(props: MonthPickerProps): ReactElement {
  const formatters = useFormatters();
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(props.selectedDay));
  return (
    <>
      <Row paddingX="sm" paddingY="xs">
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          onPress={() => setMonthIndex(monthIndex - 12)}
        />
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => setMonthIndex(monthIndex - 1)} />
        <Text
          role="heading"
          aria-live="polite"
          variant="header"
          align="center"
          maxScale={1.4}
          style={{ flex: 1 }}
        >
          {formatCalendarDay(formatters, getMonthStart(monthIndex), { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => setMonthIndex(monthIndex + 1)} />
        <IconButton icon={ChevronsRight} label="Next year" onPress={() => setMonthIndex(monthIndex + 12)} />
      </Row>
      <MonthGrid {...props} monthIndex={monthIndex} onMonthChange={setMonthIndex} />
    </>
  );
}

export function GoToDateSheet({
  visible,
  onClose,
  onSelectDay,
  ...pickerProps
}: MonthPickerProps & { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet visible={visible} onClose={onClose} title="Go to date" isPadded={false}>
      <MonthPicker
        {...pickerProps}
        onSelectDay={(day) => {
          onClose();
          onSelectDay(day);
        }}
      />
    </Sheet>
  );
}
