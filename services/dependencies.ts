import type { DatabaseConnection } from 'database/connection';
import type { Language } from 'domain/meeting';
import type { AnalysisClient } from 'services/analysisClient';
import type { SpeechRecognizer } from 'services/speechRecognizer';
import type { Unsubscribe } from 'utils/emitter';

export interface Clock {
  /** Wall clock time, which the user or the network can change. */
  getCurrentTime(): Date;
  /** Milliseconds from an arbitrary origin, unaffected by wall clock changes. */
  getMonotonicMs(): number;
  /** Returns a function that cancels the timeout. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

export interface Permissions {
  /** Resolves with true if both microphone and speech recognition are granted. */
  requestSpeechPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export type FlagName = 'microphoneExplanationShown';

export interface FlagStorage {
  getFlag(name: FlagName): Promise<boolean>;
  setFlag(name: FlagName): Promise<void>;
  clearFlags(): Promise<void>;
}

export type ScheduledNotification = { id: string; triggerTime: Date; title: string; body: string };

export interface NotificationScheduler {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces every scheduled notification. Android's settings display `channelName`. */
  replaceNotifications(notifications: ScheduledNotification[], channelName: string): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  cancelNotifications(): Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}

export type AppVisibility = 'active' | 'inactive' | 'background';
export type HapticKind = 'light' | 'success' | 'warning';

export interface PlatformFunctions {
  getDeviceLanguage(): Language;
  shareText(text: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  triggerHaptic(kind: HapticKind): void;
  hideSplashScreen(): void;
  getAppVisibility(): AppVisibility;
  subscribeToAppVisibility(listener: (visibility: AppVisibility) => void): Unsubscribe;
  /** Reports the current state soon after subscription, then each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Everything that an entry point hands to App. */
export type AppDependencies = {
  /** Throws if the database file cannot be opened. */
  openConnection: () => DatabaseConnection;
  speechRecognizer: SpeechRecognizer;
  /** Null when the build has no usable endpoint. */
  analysisClient: AnalysisClient | null;
  permissions: Permissions;
  flagStorage: FlagStorage;
  notificationScheduler: NotificationScheduler;
  platform: PlatformFunctions;
  clock: Clock;
};
