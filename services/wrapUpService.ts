import { deleteMeetingJobs } from 'database/jobRepository';
import { updateMeeting } from 'database/meetingRepository';
import { getWrapUp, saveWrapUp } from 'database/wrapUpRepository';
import type { WrapUp, WrapUpSection } from 'domain/wrapUp';
import type { AppServices } from 'services/appServices';

/** Stores `wrapUp` as final. An outstanding Regenerate is cancelled, since it would replace it. */
export function keepWrapUp({ analysisQueue, clock, database }: AppServices, wrapUp: WrapUp): void {
  database.runTransaction(() => {
    saveWrapUp(database, { ...wrapUp, errorMessage: null });
    deleteMeetingJobs(database, wrapUp.meetingId);
    updateMeeting(database, wrapUp.meetingId, { status: 'wrapped' }, clock.getCurrentTime());
  });
  analysisQueue.cancelMeeting(wrapUp.meetingId);
}

/** `changeItems` mutates the stored items of `section`. */
export function editWrapUpSection(
  services: AppServices,
  meetingId: string,
  section: WrapUpSection,
  changeItems: (items: string[]) => void,
): void {
  const wrapUp = getWrapUp(services.database, meetingId);
  changeItems(wrapUp[section]);
  keepWrapUp(services, { ...wrapUp, edited: true });
}
