import { router, useLocalSearchParams } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Calendar,
  Card,
  IconButton,
  Notice,
  QueryBoundary,
  RowSkeleton,
  Screen,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { getMonthStart, selectRangeDate, type CalendarDate, type DateRange } from '@/lib/dates';
import { usePlaceCalendar, type PlaceCalendar } from '@/services/place-calendar';
import { usePlace } from '@/services/places';

import { CalendarLegend } from './CalendarLegend';
import { MonthPeriods } from './MonthPeriods';
import { describeSelection, getNightStatus, groupReasonsByNight, STATUS_TONES } from './nights';
import { SelectionBar } from './SelectionBar';

const EMPTY_RANGE: DateRange = { start: null, end: null };

interface CalendarContentProps {
  placeId: string;
  calendar: PlaceCalendar;
  range: DateRange;
  onSelectRange: (range: DateRange) => void;
}

function CalendarContent({ placeId, calendar, range, onSelectRange }: CalendarContentProps) {
  const { t } = useTranslation('places');
  const [month, setMonth] = useState(() => getMonthStart(calendar.first_date));
  const reasonsByNight = groupReasonsByNight(calendar);
  const hasConflict = [...reasonsByNight.values()].some(
    (reasons) => getNightStatus(reasons) === 'conflict',
  );

  function getDayTone(date: CalendarDate) {
    const status = getNightStatus(reasonsByNight.get(date));
    return status && STATUS_TONES[status];
  }

  function selectDate(date: CalendarDate) {
    const isOnlySelectedNight = date === range.start && range.end === null;
    onSelectRange(isOnlySelectedNight ? EMPTY_RANGE : selectRangeDate(range, date));
  }

  return (
    <>
      {hasConflict && (
        <Notice
          tone="danger"
          title={t('calendar.conflictTitle')}
          message={t('calendar.conflictMessage')}
        />
      )}
      <Card className="gap-2 px-3">
        <Calendar
          fixedHeight={false}
          minDate={calendar.first_date}
          maxDate={calendar.last_date}
          range={range}
          getDayTone={getDayTone}
          onSelectDate={selectDate}
          onMonthChange={setMonth}
        />
        <CalendarLegend hasConflict={hasConflict} />
      </Card>
      <MonthPeriods
        placeId={placeId}
        calendar={calendar}
        month={month}
        onSelectRange={onSelectRange}
      />
    </>
  );
}

export function PlaceCalendarScreen() {
  const { id: placeId } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('places');
  const { data: place } = usePlace(placeId);
  const query = usePlaceCalendar(placeId);
  const [range, setRange] = useState(EMPTY_RANGE);
  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <BackHeader
          title={t('calendar.title')}
          subtitle={place?.name}
          trailing={
            <IconButton
              icon={CalendarSync}
              label={t('sync.title')}
              onPress={() => router.push(`/places/${placeId}/calendar-sync`)}
            />
          }
        />
      }
      footer={
        query.data && (
          <SelectionBar
            placeId={placeId}
            selection={describeSelection(range, groupReasonsByNight(query.data))}
            onClear={() => setRange(EMPTY_RANGE)}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <SkeletonList>
            <Card className="gap-4">
              <Skeleton className="h-6 w-36" />
              <Skeleton className="h-80" />
            </Card>
            <RowSkeleton />
          </SkeletonList>
        }
      >
        {(calendar) => (
          <CalendarContent
            placeId={placeId}
            calendar={calendar}
            range={range}
            onSelectRange={setRange}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
