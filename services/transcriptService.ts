import { deleteUtteranceRow, saveUtterance } from 'database/utteranceRepository';
import type { Utterance } from 'domain/utterance';
import { invalidateUtterance } from 'services/analysis/jobPlanner';
import type { AppServices } from 'services/appServices';

function changeUtterance(
  services: AppServices,
  { meetingId, seq }: Utterance,
  write: () => void,
): void {
  services.database.runTransaction(() => {
    write();
    invalidateUtterance(services, meetingId, seq);
  });
  services.analysisQueue.processMeeting(meetingId);
}

export function correctUtterance(services: AppServices, utterance: Utterance, text: string): void {
  changeUtterance(services, utterance, () =>
    saveUtterance(services.database, { ...utterance, text }),
  );
}

export function deleteUtterance(services: AppServices, utterance: Utterance): void {
  changeUtterance(services, utterance, () =>
    deleteUtteranceRow(services.database, utterance.meetingId, utterance.seq),
  );
}
