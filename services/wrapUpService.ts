import { listAgendaItems } from 'database/agendaRepository';
import { eraseText } from 'database/compaction';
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

/** An item as the user saw it. A Regenerate can have replaced its section since. */
export type WrapUpItem = { meetingId: string; section: WrapUpSection; index: number; text: string };

/** An outstanding Regenerate is cancelled, because it would replace the edit without a question. */
function spliceSection(
  services: AppServices,
  { meetingId, section, index }: WrapUpItem,
  deleteCount: number,
  newTexts: string[],
): void {
  cancelRegeneration(services, meetingId);
  const wrapUp = getWrapUp(services.database, meetingId);
  wrapUp[section].splice(index, deleteCount, ...newTexts);
  saveWrapUp(services.database, { ...wrapUp, edited: true });
}

function isStored(database: Database, item: WrapUpItem): boolean {
  return getWrapUp(database, item.meetingId)[item.section][item.index] === item.text;
}

export function insertWrapUpItem(services: AppServices, item: WrapUpItem): void {
  spliceSection(services, item, 0, [item.text]);
}

/** If `item` is not stored any more, `text` is added without replacing another item. */
export function replaceWrapUpItem(services: AppServices, item: WrapUpItem, text: string): void {
  spliceSection(services, item, isStored(services.database, item) ? 1 : 0, [text]);
}

export function deleteWrapUpItem(services: AppServices, item: WrapUpItem): void {
  if (isStored(services.database, item)) {
    eraseText(services.database, () => spliceSection(services, item, 1, []));
  }
}
