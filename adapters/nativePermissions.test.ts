import { Platform } from 'react-native';
import { openSettings, request } from 'react-native-permissions';

import { nativePermissions } from 'adapters/nativePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const requestMock = jest.mocked(request);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestMock.mockReset().mockResolvedValue('granted');
});

test.each([
  ['ios', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
  ['android', ['android.permission.RECORD_AUDIO']],
] as const)('on %s requests %j', async (os, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', os);

  await nativePermissions.requestSpeechPermission();

  expect(requestMock.mock.calls.flat()).toEqual(expectedPermissions);
});

test.each([
  ['granted', 'granted', true],
  ['granted', 'blocked', false],
  ['granted', 'unavailable', false],
  ['denied', 'granted', false],
] as const)('microphone=%s speech=%s resolves with %s', async (microphone, speech, expected) => {
  requestMock.mockResolvedValueOnce(microphone).mockResolvedValueOnce(speech);

  expect(await nativePermissions.requestSpeechPermission()).toBe(expected);
});

test('does not request speech recognition after the microphone is denied', async () => {
  requestMock.mockResolvedValue('blocked');

  await nativePermissions.requestSpeechPermission();

  expect(requestMock).toHaveBeenCalledTimes(1);
});

test("opens the app's page in system settings", async () => {
  await nativePermissions.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
