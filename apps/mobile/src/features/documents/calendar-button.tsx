import type { Trip } from '@airline/domain/trip';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { DownloadButton } from './download-button';
import { calendarFile } from './downloads';
import { useStrings } from './strings';

export function CalendarButton({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  return <DownloadButton icon={CalendarPlus} label={t('addToCalendar')} download={calendarFile(trip)} />;
}
