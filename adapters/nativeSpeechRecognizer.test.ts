import { Platform } from 'react-native';

import { createNativeSpeechRecognizer } from 'adapters/nativeSpeechRecognizer';
import type { RecognitionOptions, SpeechEvent } from 'services/speechRecognizer';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const OPTIONS: RecognitionOptions = { language: 'ja', onDeviceOnly: true, hints: ['佐藤'] };
const INTERRUPTED_EVENT = { type: 'error', code: 'interrupted' };

function createTestRecognizer(
  os: 'ios' | 'android',
  version: string | number = os === 'ios' ? '18.1' : 34,
) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  const listeners: Record<string, (payload: unknown) => void> = {};
  const nativeModule = {
    addListener: (name: string, listener: (payload: unknown) => void) => {
      listeners[name] = listener;
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(() => true),
    supportsOnDeviceRecognitionForLocale: jest.fn((locale: string) => locale === 'ja-JP'),
    getSupportedLocales: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    getAudioModeAndroid: jest.fn(() => 0),
  };
  Object.assign(
    jest.requireMock('expo-speech-recognition').ExpoSpeechRecognitionModule,
    nativeModule,
  );

  const recognizer = createNativeSpeechRecognizer();
  const events: SpeechEvent[] = [];
  recognizer.subscribe(event => events.push(event));
  const emitNativeEvent = (name: string, payload: unknown = null) => listeners[name]!(payload);
  return { recognizer, nativeModule, events, emitNativeEvent };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('start', () => {
  test('maps RecognitionOptions to native options', () => {
    const { recognizer, nativeModule } = createTestRecognizer('ios');

    recognizer.start(OPTIONS);

    expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
      lang: 'ja-JP',
      requiresOnDeviceRecognition: true,
      contextualStrings: ['佐藤'],
      continuous: true,
      interimResults: true,
    });
  });

  test('emits an error instead of throwing', () => {
    const { recognizer, nativeModule, events } = createTestRecognizer('ios');
    nativeModule.start.mockImplementation(() => {
      throw new Error('Invalid options');
    });

    recognizer.start(OPTIONS);

    expect(events).toEqual([{ type: 'error', code: 'other' }]);
  });

  test.each(['stop', 'abort'] as const)('aborts a session that starts after %s()', method => {
    const { recognizer, nativeModule, emitNativeEvent } = createTestRecognizer('ios');
    recognizer.start(OPTIONS);
    recognizer[method]();
    nativeModule.abort.mockClear();

    emitNativeEvent('start');

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  test('does not abort a restarted session', () => {
    const { recognizer, nativeModule, emitNativeEvent } = createTestRecognizer('ios');
    recognizer.start(OPTIONS);
    recognizer.stop();
    recognizer.start(OPTIONS);

    emitNativeEvent('start');

    expect(nativeModule.abort).not.toHaveBeenCalled();
  });
});

describe('onDeviceOnly', () => {
  test('refuses a language that iOS cannot recognize on the device', () => {
    const { recognizer, nativeModule } = createTestRecognizer('ios');

    recognizer.start({ ...OPTIONS, language: 'en' });

    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test('refuses an iOS build without the patch', () => {
    const { recognizer, nativeModule } = createTestRecognizer('ios');
    const { ExpoSpeechRecognitionModule } = jest.requireMock('expo-speech-recognition');
    delete ExpoSpeechRecognitionModule.supportsOnDeviceRecognitionForLocale;

    recognizer.start(OPTIONS);

    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test.each([
    [32, true],
    [34, false],
  ])('refuses Android API level %i with supportsOnDeviceRecognition=%s', (version, isSupported) => {
    const { recognizer, nativeModule } = createTestRecognizer('android', version);
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(isSupported);

    recognizer.start(OPTIONS);

    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test('reports a refusal as onDeviceUnavailable', () => {
    const { recognizer, events } = createTestRecognizer('android', 32);

    recognizer.start(OPTIONS);

    expect(events).toEqual([{ type: 'error', code: 'onDeviceUnavailable' }]);
  });

  test('allows network recognition when false', () => {
    const { recognizer, nativeModule } = createTestRecognizer('android', 32);

    recognizer.start({ ...OPTIONS, onDeviceOnly: false });

    expect(nativeModule.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(false);
  });
});

describe('getOnDeviceSupport', () => {
  test.each([
    ['ja', 'available'],
    ['en', 'dictationRequired'],
  ] as const)(
    'reports %s as %s on an iPhone with Japanese Dictation',
    async (language, expected) => {
      const { recognizer } = createTestRecognizer('ios');

      expect(await recognizer.getOnDeviceSupport(language)).toBe(expected);
    },
  );

  test.each([
    ['available', ['ja-JP'], ['ja-JP']],
    ['downloadRequired', ['en-US', 'ja-JP'], ['en-US']],
    ['unsupported', ['en-US'], ['en-US']],
  ])('reports %s from the Android locale lists', async (expected, locales, installedLocales) => {
    const { recognizer, nativeModule } = createTestRecognizer('android');
    nativeModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales });

    expect(await recognizer.getOnDeviceSupport('ja')).toBe(expected);
  });

  test('reports unsupported when the Android locale query rejects', async () => {
    const { recognizer, nativeModule } = createTestRecognizer('android');
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await recognizer.getOnDeviceSupport('ja')).toBe('unsupported');
  });
});

test('downloadLanguage requests the locale of the language', async () => {
  const { recognizer, nativeModule } = createTestRecognizer('android');

  await recognizer.downloadLanguage('en');

  expect(nativeModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
});

test.each([
  ['ios', '17.7.2', true],
  ['ios', '18.0', false],
  ['android', 30, false],
] as const)('requiresStopForFinal on %s %s is %s', (os, version, expected) => {
  expect(createTestRecognizer(os, version).recognizer.requiresStopForFinal).toBe(expected);
});

test.each([
  ['result', { isFinal: false, results: [{ transcript: '明' }] }, { type: 'partial', text: '明' }],
  ['result', { isFinal: true, results: [{ transcript: '明日' }] }, { type: 'final', text: '明日' }],
  ['result', { isFinal: true, results: [] }, { type: 'final', text: '' }],
  ['nomatch', null, { type: 'final', text: '' }],
  ['volumechange', { value: -2 }, { type: 'level', level: 0 }],
  ['volumechange', { value: 5 }, { type: 'level', level: 0.5 }],
  ['volumechange', { value: 12 }, { type: 'level', level: 1 }],
  ['end', null, { type: 'end' }],
])('maps native event %s %j', (name, payload, expectedEvent) => {
  const { events, emitNativeEvent } = createTestRecognizer('ios');

  emitNativeEvent(name, payload);

  expect(events).toEqual([expectedEvent]);
});

test.each([
  ['ios', 'no-speech', true, 'noSpeech'],
  ['android', 'speech-timeout', true, 'noSpeech'],
  ['ios', 'aborted', true, 'aborted'],
  ['ios', 'interrupted', true, 'interrupted'],
  ['ios', 'not-allowed', true, 'permissionDenied'],
  ['android', 'service-not-allowed', true, 'permissionDenied'],
  ['ios', 'service-not-allowed', true, 'onDeviceUnavailable'],
  ['ios', 'service-not-allowed', false, 'other'],
  ['android', 'language-not-supported', true, 'onDeviceUnavailable'],
  ['android', 'language-not-supported', false, 'other'],
  ['android', 'client', true, 'other'],
] as const)('maps %s error %s with onDeviceOnly=%s to %s', (os, error, onDeviceOnly, code) => {
  const { recognizer, events, emitNativeEvent } = createTestRecognizer(os);
  recognizer.start({ ...OPTIONS, onDeviceOnly });

  emitNativeEvent('error', { error });

  expect(events).toEqual([{ type: 'error', code }]);
});

describe('Android audio mode', () => {
  test.each([
    [0, 2, [INTERRUPTED_EVENT]],
    [0, 3, [INTERRUPTED_EVENT]],
    [3, 2, [INTERRUPTED_EVENT]],
    [0, 1, []],
    [3, 3, []],
    [3, 0, []],
  ])('from %i to %i emits %j', (initialMode, mode, expectedEvents) => {
    const { recognizer, nativeModule, events } = createTestRecognizer('android');
    nativeModule.getAudioModeAndroid.mockReturnValue(initialMode);
    recognizer.start(OPTIONS);

    nativeModule.getAudioModeAndroid.mockReturnValue(mode);
    jest.advanceTimersByTime(5_000);

    expect(events).toEqual(expectedEvents);
  });

  test('ends the session when a call starts', () => {
    const { recognizer, nativeModule } = createTestRecognizer('android');
    recognizer.start(OPTIONS);

    nativeModule.getAudioModeAndroid.mockReturnValue(2);
    jest.advanceTimersByTime(1_000);

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  test('detects a call that starts during a restart', () => {
    const { recognizer, nativeModule, events } = createTestRecognizer('android');
    recognizer.start(OPTIONS);

    nativeModule.getAudioModeAndroid.mockReturnValue(2);
    recognizer.start(OPTIONS);
    jest.advanceTimersByTime(1_000);

    expect(events).toEqual([INTERRUPTED_EVENT]);
  });

  test('is not polled after releaseAudio()', () => {
    const { recognizer } = createTestRecognizer('android');
    recognizer.start(OPTIONS);

    recognizer.releaseAudio();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('releaseAudio', () => {
  test('deactivates the iOS audio session', () => {
    const { recognizer, nativeModule } = createTestRecognizer('ios');

    recognizer.releaseAudio();

    expect(nativeModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });

  test('does not throw when the iOS audio session is busy', () => {
    const { recognizer, nativeModule } = createTestRecognizer('ios');
    jest.spyOn(console, 'warn').mockImplementation();
    nativeModule.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('Session deactivation failed');
    });

    expect(() => recognizer.releaseAudio()).not.toThrow();
  });
});
