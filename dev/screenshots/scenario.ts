import type { PreviewDriver } from 'dev/browser/previewDriver';

/** Drives an empty preview through states, and calls `captureState` in each. */
export type Scenario = (
  driver: PreviewDriver,
  captureState: (name: string) => Promise<void>,
) => Promise<void>;
