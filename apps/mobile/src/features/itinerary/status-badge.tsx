import type { FlightStatus } from '@airline/domain/flight';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { Badge, type Glyph, type Tone } from '@/ui';
import { useStrings } from './strings';

const LOOKS: Record<FlightStatus, { tone: Tone; icon: Glyph }> = {
  scheduled: { tone: 'neutral', icon: CalendarClock },
  on_time: { tone: 'good', icon: CircleCheck },
  delayed: { tone: 'warn', icon: ClockAlert },
  boarding: { tone: 'good', icon: DoorOpen },
  departed: { tone: 'good', icon: PlaneTakeoff },
  landed: { tone: 'neutral', icon: PlaneLanding },
  cancelled: { tone: 'bad', icon: CircleX },
  diverted: { tone: 'bad', icon: Split },
};

export function StatusBadge({ status }: { status: FlightStatus }): ReactNode {
  const t = useStrings();
  return <Badge label={t(status)} {...LOOKS[status]} />;
}
