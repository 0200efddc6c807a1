import type { Database } from 'database/database';
import { insertMeeting, type MeetingSeed } from 'dev/samples/insertMeeting';
import { SAMPLE_MEETINGS } from 'dev/samples/sampleMeetings';
import { addDays, toLocalDate } from 'domain/calendarDate';
import { FORM_LIMITS } from 'domain/forms';
import type { Language } from 'domain/meeting';

const TODO_COUNT = 100;
const THREE_HOURS_SEC = 3 * 3600;
const PARTICIPANT_ROLES: Record<Language, string> = {
  en: 'Regional manager ',
  ja: '営業企画部担当者',
};

/** Inserts a wrapped and a paused meeting with every field at its limit, for checking layouts. */
export function insertLongestContent(database: Database, language: Language, now: Date): void {
  const { title, utterances } = SAMPLE_MEETINGS[language];
  const texts = utterances.map(utterance => utterance.text);
  const longText = ''.padEnd(FORM_LIMITS.todoLength, texts.join(' '));
  const participants = Array.from(
    { length: FORM_LIMITS.participantCount },
    (_, index) => `${PARTICIPANT_ROLES[language]}${index + 1}`,
  );
  const seed: MeetingSeed = {
    title: ''.padEnd(FORM_LIMITS.titleLength, `${title} `),
    type: 'projectRegular',
    language,
    participants,
    startedAt: new Date(now.getTime() - THREE_HOURS_SEC * 1000).toISOString(),
    durationSec: THREE_HOURS_SEC + 725,
    plannedDurationSec: 7200,
    utterances: texts,
    sections: { decisions: [longText], pending: [longText], nextAgenda: [longText] },
    todos: Array.from({ length: TODO_COUNT }, (_, index) => ({
      text: index % 33 === 0 ? longText : longText.slice(0, 20 + (index % 40)),
      assignee: participants[index % participants.length],
      dueDate: index % 5 === 4 ? null : addDays(toLocalDate(now), index * 4 - 8),
      done: index % 4 === 1,
    })),
  };
  insertMeeting(database, { ...seed, id: 'longest-wrapped' });
  insertMeeting(database, { ...seed, id: 'longest-paused', status: 'paused' });
}
