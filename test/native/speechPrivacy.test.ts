import { findCaptures, readProjectFile } from 'test/native/projectFiles';

const LIBRARY_PATH = 'node_modules/expo-speech-recognition';

function readSwiftFile(name: string) {
  return readProjectFile(`${LIBRARY_PATH}/ios/${name}.swift`);
}

function readKotlinFile(name: string) {
  return readProjectFile(
    `${LIBRARY_PATH}/android/src/main/java/expo/modules/speechrecognition/${name}.kt`,
  );
}

test('Gradle compiles the patched source instead of a prebuilt publication', () => {
  const moduleConfig = JSON.parse(readProjectFile(`${LIBRARY_PATH}/expo-module.config.json`));

  expect(moduleConfig.android).not.toHaveProperty('publication');
});

test('Android exposes the audio mode', () => {
  expect(readKotlinFile('ExpoSpeechRecognitionModule')).toContain(
    'Function("getAudioModeAndroid")',
  );
});

describe('on-device recognition', () => {
  test('iOS fails before it creates a request that would use the network', () => {
    expect(readSwiftFile('ExpoSpeechRecognizer')).toMatch(
      /guard !options.requiresOnDeviceRecognition \|\| recognizer.supportsOnDeviceRecognition else \{[^}]*return\s*\}\s*do \{\s*let request =/,
    );
  });

  test('iOS exposes support for a given locale', () => {
    expect(readSwiftFile('ExpoSpeechRecognitionModule')).toContain(
      'Function("supportsOnDeviceRecognitionForLocale")',
    );
  });

  test('Android 13 and later create the on-device recognizer', () => {
    expect(readKotlinFile('ExpoSpeechService')).toMatch(
      /TIRAMISU && options.requiresOnDeviceRecognition == true -> \{\s*SpeechRecognizer.createOnDeviceSpeechRecognizer/,
    );
  });
});

describe('audio files', () => {
  test.each(['recordingOptions', 'audioSource'])('the adapter does not pass %s', optionName => {
    expect(readProjectFile('adapters/nativeSpeechRecognizer.ts')).not.toContain(optionName);
  });

  test('iOS creates a file only for recordingOptions.persist', () => {
    const persistBranchPattern = /if options.recordingOptions\?.persist == true \{.*?\n {4}\}/s;
    const source = readSwiftFile('ExpoSpeechRecognizer');

    expect(source.match(persistBranchPattern)?.[0]).toContain('= prepareFileWriter(');
    expect(source.replace(persistBranchPattern, '')).not.toContain('= prepareFileWriter(');
  });

  test('Android creates the PCM file only on first use', () => {
    const callLines = findCaptures(
      readKotlinFile('ExpoAudioRecorder'),
      /^ *(.*(?<!fun )createTempPcmFile\(\).*)$/gm,
    );

    expect(callLines).toEqual(['private val tempPcmFile: File by lazy { createTempPcmFile() }']);
  });

  test('Android opens the PCM file only for an outputFilePath', () => {
    const conditions = findCaptures(
      readKotlinFile('ExpoAudioRecorder'),
      / = (.*)FileOutputStream\(tempPcmFile\)/g,
    );

    expect(conditions).toEqual(['if (outputFilePath != null) ']);
  });
});

describe('logging', () => {
  test("the Android service's log function is empty", () => {
    expect(readKotlinFile('ExpoSpeechService')).toMatch(
      /fun log\(message: String\) \{\s*(\/\/.*\s*)*\}/,
    );
  });

  test.each([
    ['ExpoSpeechService', readKotlinFile],
    ['ExpoSpeechRecognitionModule', readKotlinFile],
    ['ExpoSpeechRecognizer', readSwiftFile],
    ['ExpoSpeechRecognitionModule', readSwiftFile],
  ])('%s (%p) logs no result or hint', (name, readSourceFile) => {
    expect(readSourceFile(name)).not.toMatch(
      /\b(Log\.\w|print|println|NSLog)\(.*(\bresult|transcript|contextualStrings|\$body)/i,
    );
  });
});
