import { listAgendaItems } from 'database/agendaRepository';
import type { Database } from 'database/database';
import { deleteMeetingJobs } from 'database/jobRepository';
import { getMeeting, updateMeeting } from 'database/meetingRepository';
import { getWrapUp, saveWrapUp } from 'database/wrapUpRepository';
import { buildWrapUpSections, type WrapUp, type WrapUpSection } from 'domain/wrapUp';
import type { AppServices } from 'services/appServices';

/** Until a wrap-up has been generated, the next agenda is the unticked part of this one. */
export function getNextAgenda(database: Database, wrapUp: WrapUp): string[] {
  return wrapUp.generatedAt
    ? wrapUp.nextAgenda
    : buildWrapUpSections(wrapUp, listAgendaItems(database, wrapUp.meetingId)).nextAgenda;
}

/** Keeps the stored wrap-up, and drops a Regenerate that is running, waiting or failed. */
export function cancelRegeneration(
  { analysisQueue, clock, database }: AppServices,
  meetingId: string,
): void {
  const wrapUp = getWrapUp(database, meetingId);
  if (wrapUp.generatedAt && getMeeting(database, meetingId).status !== 'wrapped') {
    database.runTransaction(() => {
      saveWrapUp(database, { ...wrapUp, errorMessage: null });
      deleteMeetingJobs(database, meetingId);
      updateMeeting(database, meetingId, { status: 'wrapped' }, clock.getCurrentTime());
    });
    analysisQueue.cancelMeeting(meetingId);
  }
}

/**
 * `changeItems` mutates the stored items of `section`. An outstanding Regenerate is cancelled,
 * because it would replace the edit without a question.
 */
export function editWrapUpSection(
  services: AppServices,
  meetingId: string,
  section: WrapUpSection,
  changeItems: (items: string[]) => void,
): void {
  cancelRegeneration(services, meetingId);
  const wrapUp = getWrapUp(services.database, meetingId);
  changeItems(wrapUp[section]);
  saveWrapUp(services.database, { ...wrapUp, edited: true });
}
