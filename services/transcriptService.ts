import { eraseText } from 'database/compaction';
import { deleteUtteranceRow, hasUtterances, saveUtterance } from 'database/utteranceRepository';
import type { Utterance } from 'domain/utterance';
import { invalidateUtterance, planReanalysis } from 'services/analysis/jobPlanner';
import type { AppServices } from 'services/appServices';
import { cancelRegeneration } from 'services/wrapUpService';

function changeUtterance(
  services: AppServices,
  { meetingId, seq }: Utterance,
  write: () => void,
): void {
  eraseText(services.database, () => {
    write();
    invalidateUtterance(services, meetingId, seq);
    // Regenerating from an empty transcript would empty the wrap-up.
    if (!hasUtterances(services.database, meetingId)) {
      cancelRegeneration(services, meetingId);
    }
  });
  services.analysisQueue.processMeeting(meetingId);
}

export function correctUtterance(services: AppServices, utterance: Utterance, text: string): void {
  changeUtterance(services, utterance, () => {
    saveUtterance(services.database, { ...utterance, text });
    planReanalysis(services, utterance);
  });
}

export function deleteUtterance(services: AppServices, utterance: Utterance): void {
  changeUtterance(services, utterance, () =>
    deleteUtteranceRow(services.database, utterance.meetingId, utterance.seq),
  );
}
