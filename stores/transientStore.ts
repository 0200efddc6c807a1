import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TransientState } from 'services/serviceContext';

export function createTransientStore(): StoreApi<TransientState> {
  return createStore<TransientState>(() => ({
    listeningMeetingId: null,
    partialText: '',
    level: 0,
    elapsedSec: 0,
    recognitionWarning: null,
    unsavedTranscript: null,
    isAnalysisBlockedByStorage: false,
    isConnected: true,
  }));
}
