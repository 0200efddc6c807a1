import { type ReactElement, useState, useSyncExternalStore } from 'react';

import type { Database } from 'database/database';
import type { FakeDependencies } from 'dev/fakes/fakeDependencies';
import type { WasmStorage } from 'dev/fakes/wasmStorage';
import FaultSwitches from 'dev/preview/FaultSwitches';
import type { LaunchMode } from 'dev/preview/launchModes';
import type { ScriptPlayer } from 'dev/preview/scriptPlayer';
import SelectField from 'dev/preview/SelectField';
import SpeechControls from 'dev/preview/SpeechControls';
import { insertLongestContent } from 'dev/samples/longestContent';
import { insertSampleHistory } from 'dev/samples/sampleHistory';
import type { Language } from 'domain/meeting';

const POLL_INTERVAL_MS = 200;
const LAUNCH_LABELS: Record<LaunchMode, string> = {
  normal: 'Normal',
  noEndpoint: 'No analysis endpoint',
  unreadableDatabase: 'Unreadable database',
  newerDatabase: 'Database from a newer version',
  renderError: 'Render error',
};

function subscribeByPolling(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function OutputField({
  label,
  readText,
}: {
  label: string;
  readText: () => string | undefined;
}): ReactElement {
  const text = useSyncExternalStore(subscribeByPolling, readText);
  return (
    <div className="field">
      {label}
      <output aria-label={label}>{text || 'Nothing yet'}</output>
    </div>
  );
}

type Props = {
  dependencies: FakeDependencies;
  storage: WasmStorage;
  database: Database;
  player: ScriptPlayer;
  onLaunch: (mode: LaunchMode) => void;
};

export default function ControlPanel({
  dependencies,
  storage,
  database,
  player,
  onLaunch,
}: Props): ReactElement {
  const { notificationScheduler, platform } = dependencies;
  const modelName: string = import.meta.env.MODEL_NAME;
  const [isOpen, setIsOpen] = useState(false);
  const [launchMode, setLaunchMode] = useState<LaunchMode>('normal');

  function loadMeetings(insertMeetings: typeof insertSampleHistory): void {
    database.runTransaction(() =>
      insertMeetings(database, platform.getDeviceLanguage(), new Date()),
    );
    onLaunch(launchMode);
  }

  function changeLanguage(language: Language): void {
    platform.getDeviceLanguage = () => language;
    onLaunch(launchMode);
  }

  function changeLaunchMode(mode: LaunchMode): void {
    setLaunchMode(mode);
    onLaunch(mode);
  }

  function formatReminders(): string {
    return notificationScheduler.notifications
      .map(({ triggerTime, title }) => `${triggerTime.toLocaleString()}: ${title}`)
      .join('\n');
  }

  return (
    <>
      <button className="toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev panel
      </button>
      <div className={isOpen ? 'controls open' : 'controls'}>
        <h2>Kimari preview</h2>
        <p>
          The app, SQLite and the analysis server are real. The speech recognizer, permissions,
          sharing and notifications are fakes.{' '}
          {modelName
            ? `The model is ${modelName}.`
            : 'So is the model: it knows the samples and a few sentence patterns.'}
        </p>
        <SpeechControls player={player} />
        <FaultSwitches dependencies={dependencies} storage={storage} />
        <fieldset>
          <legend>These relaunch the app</legend>
          <button onClick={() => loadMeetings(insertSampleHistory)}>Load sample history</button>
          <button onClick={() => loadMeetings(insertLongestContent)}>Load long content</button>
          <SelectField<Language>
            label="Phone language"
            options={{ en: 'English', ja: '日本語' }}
            defaultValue={platform.getDeviceLanguage()}
            onChange={changeLanguage}
          />
          <SelectField
            label="Launch condition"
            options={LAUNCH_LABELS}
            onChange={changeLaunchMode}
          />
        </fieldset>
        <OutputField label="Last shared text" readText={() => platform.sharedTexts.at(-1)} />
        <OutputField label="Scheduled reminders" readText={formatReminders} />
      </div>
    </>
  );
}
