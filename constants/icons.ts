import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Users from 'lucide-react-native/icons/users';

import type { MeetingType } from 'domain/meeting';
import type { WrapUpSection } from 'domain/wrapUp';

export const MEETING_TYPE_ICONS: Record<MeetingType, LucideIcon> = {
  sales: Handshake,
  projectRegular: SquareKanban,
  brainstorm: Lightbulb,
  requirements: ClipboardList,
  oneOnOne: Users,
  general: MessageSquare,
};

export const SECTION_ICONS: Record<WrapUpSection | 'todos', LucideIcon> = {
  decisions: Gavel,
  pending: CircleQuestionMark,
  todos: ListChecks,
  nextAgenda: CalendarClock,
};
