import { type ReactElement, type SyntheticEvent, useState } from 'react';

import type { ScriptName, ScriptPlayer } from 'dev/preview/scriptPlayer';
import SelectField from 'dev/preview/SelectField';

const SCRIPT_LABELS: Record<ScriptName, string> = {
  auto: 'Sample in the meeting’s language',
  en: 'English sample meeting',
  ja: 'Japanese sample meeting',
  none: 'None',
};

export default function SpeechControls({ player }: { player: ScriptPlayer }): ReactElement {
  const [text, setText] = useState('');
  const [isMicrophoneOff, setIsMicrophoneOff] = useState(false);

  function speakText(event: SyntheticEvent): void {
    event.preventDefault();
    const isSpoken = player.speakText(text);
    setIsMicrophoneOff(!isSpoken);
    setText(isSpoken ? '' : text);
  }

  return (
    <>
      <form onSubmit={speakText}>
        <label className="field">
          Utterance
          <input
            type="text"
            placeholder="Leo will book a room by Monday"
            value={text}
            onChange={event => setText(event.target.value)}
          />
        </label>
        <button>Speak</button>
        {isMicrophoneOff && (
          <span role="alert">The microphone is off. Start or resume a meeting first.</span>
        )}
      </form>
      <SelectField
        label="Script"
        options={SCRIPT_LABELS}
        onChange={scriptName => (player.scriptName = scriptName)}
      />
    </>
  );
}
