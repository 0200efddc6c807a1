import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from 'dev/fakes/fakeNotificationScheduler';
import { createFakePlatform, type FakePlatform } from 'dev/fakes/fakePlatform';
import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
  type RecognizerProfile,
} from 'dev/fakes/fakeSpeechRecognizer';
import {
  createFaultInjectingClient,
  type FaultInjectingClient,
} from 'dev/fakes/faultInjectingClient';
import type { Language } from 'domain/meeting';
import type { AnalysisClient } from 'services/analysisClient';
import type { AppDependencies, FlagName, FlagStorage, Permissions } from 'services/dependencies';

type FakePermissions = Permissions & { isGranted: boolean; settingsOpenCount: number };

export type FakeDependencies = AppDependencies & {
  speechRecognizer: FakeSpeechRecognizer;
  analysisClient: FaultInjectingClient;
  permissions: FakePermissions;
  notificationScheduler: FakeNotificationScheduler;
  platform: FakePlatform;
};

type Options = Pick<AppDependencies, 'clock' | 'openConnection'> & {
  analysisClient: AnalysisClient;
  deviceLanguage?: Language;
  recognizerProfile?: RecognizerProfile;
};

function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    isGranted: true,
    settingsOpenCount: 0,
    requestSpeechPermission: async () => permissions.isGranted,
    openSystemSettings: async () => {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}

function createFakeFlagStorage(): FlagStorage {
  const flags = new Set<FlagName>();
  return {
    getFlag: async name => flags.has(name),
    setFlag: async name => {
      flags.add(name);
    },
    clearFlags: async () => flags.clear(),
  };
}

/** Stands in for everything that only a phone has. */
export function createFakeDependencies({
  clock,
  openConnection,
  analysisClient,
  deviceLanguage = 'en',
  recognizerProfile,
}: Options): FakeDependencies {
  const platform = createFakePlatform(deviceLanguage);
  return {
    clock,
    openConnection,
    platform,
    analysisClient: createFaultInjectingClient(analysisClient, clock, platform.isConnected),
    speechRecognizer: createFakeSpeechRecognizer(clock, recognizerProfile),
    permissions: createFakePermissions(),
    flagStorage: createFakeFlagStorage(),
    notificationScheduler: createFakeNotificationScheduler(),
  };
}
