import type { FakeSpeechRecognizer } from 'dev/fakes/fakeSpeechRecognizer';
import { SAMPLE_MEETINGS } from 'dev/samples/sampleMeetings';
import type { Language, Meeting } from 'domain/meeting';

const STEP_INTERVAL_MS = 170;
const PAUSE_STEP_COUNT = 3;
/** A Latin word with its trailing space, or three other characters. */
const SPOKEN_UNIT = /[!-~’]+\s*|.{1,3}/gsu;

/** `auto` plays the sample in the meeting's language. */
export type ScriptName = Language | 'auto' | 'none';

export type ScriptPlayer = {
  scriptName: ScriptName;
  /** Speaks `text` after the current utterance. Returns false if the microphone is off. */
  speakText: (text: string) => boolean;
};

/** Plays sample meetings and typed text into the recognizer as partial and final results. */
export function startScriptPlayer(
  recognizer: FakeSpeechRecognizer,
  findLiveMeeting: () => Meeting | undefined,
): ScriptPlayer {
  const nextIndexByMeetingScript = new Map<string, number>();
  let steps: (() => void)[] = [];

  function queueNextScriptLine(): void {
    const meeting = findLiveMeeting();
    if (!meeting || player.scriptName === 'none') {
      return;
    }
    const language = player.scriptName === 'auto' ? meeting.language : player.scriptName;
    const key = `${meeting.id}/${language}`;
    // The default script continues after the lines that the meeting already has.
    const firstIndex = player.scriptName === 'auto' ? meeting.lastUtteranceSeq : 0;
    const index = nextIndexByMeetingScript.get(key) ?? firstIndex;
    const text = SAMPLE_MEETINGS[language].utterances[index]?.text;
    if (text) {
      nextIndexByMeetingScript.set(key, index + 1);
      const units = text.match(SPOKEN_UNIT) ?? [];
      steps = [
        ...units.map(
          (_, unitIndex) => () => speakPartially(units.slice(0, unitIndex + 1).join('')),
        ),
        () => recognizer.emitFinalResult(text),
        ...Array.from({ length: PAUSE_STEP_COUNT }, () => () => recognizer.emitLevel(0.2)),
      ];
    }
  }

  function speakPartially(text: string): void {
    recognizer.emitLevel(0.5 + Math.random() / 2);
    recognizer.emitPartialResult(text);
  }

  setInterval(() => {
    if (!recognizer.isRecognizing()) {
      steps = [];
    } else if (steps.length === 0) {
      recognizer.emitLevel(0);
      queueNextScriptLine();
    }
    steps.shift()?.();
  }, STEP_INTERVAL_MS);

  const player: ScriptPlayer = {
    scriptName: 'auto',
    speakText: text => {
      const isRecognizing = recognizer.isRecognizing();
      if (steps.length === 0) {
        recognizer.emitFinalResult(text);
      } else {
        steps.push(() => recognizer.emitFinalResult(text));
      }
      return isRecognizing;
    },
  };
  return player;
}
