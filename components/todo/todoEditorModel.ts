import type { CalendarDate } from 'domain/calendarDate';
import type { TodoFormInput, TodoFormOutput } from 'domain/forms';
import type { Utterance } from 'domain/utterance';

/** What the inline editor and the editor sheet need, fixed at the moment that they open. */
export type TodoEditorModel = {
  /** Unique to the model, so that a new model resets the form. */
  key: string;
  title: string;
  defaultValues: TodoFormInput;
  assigneeNames: string[];
  today: CalendarDate;
  dueText?: string | null;
  source?: Utterance;
  onOpenSource: (source: Utterance) => void;
  /** Returns false if the TODO could not be stored. */
  onSave: (values: TodoFormOutput) => boolean;
  /** Undefined for a new TODO. */
  onDelete?: () => void;
};
