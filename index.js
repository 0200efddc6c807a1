import { registerRootComponent } from 'expo';

import { asyncFlagStorage } from 'adapters/asyncFlagStorage';
import { parseAnalysisEndpoint } from 'adapters/buildConfig';
import { createHttpAnalysisClient } from 'adapters/httpAnalysisClient';
import { createNativeNotificationScheduler } from 'adapters/nativeNotificationScheduler';
import { nativePermissions } from 'adapters/nativePermissions';
import { createNativePlatformFunctions } from 'adapters/nativePlatformFunctions';
import { createNativeSpeechRecognizer } from 'adapters/nativeSpeechRecognizer';
import { openSqliteConnection } from 'adapters/sqliteConnection';
import { systemClock } from 'adapters/systemClock';

import App from './App';

const analysisEndpoint = parseAnalysisEndpoint({
  url: process.env.EXPO_PUBLIC_ANALYSIS_URL,
  token: process.env.EXPO_PUBLIC_ANALYSIS_TOKEN,
  isRelease: !__DEV__,
});

/** @type {import('services/dependencies').AppDependencies} */
const dependencies = {
  openConnection: openSqliteConnection,
  speechRecognizer: createNativeSpeechRecognizer(),
  analysisClient: analysisEndpoint && createHttpAnalysisClient(analysisEndpoint),
  permissions: nativePermissions,
  flagStorage: asyncFlagStorage,
  notificationScheduler: createNativeNotificationScheduler(),
  platform: createNativePlatformFunctions(),
  clock: systemClock,
};

function Root() {
  return <App dependencies={dependencies} />;
}

// Registers Root as `main`, the component that both native projects start.
registerRootComponent(Root);
