import { type ReactElement, useState } from 'react';

import type { FakeDependencies } from 'dev/fakes/fakeDependencies';
import type { Fault } from 'dev/fakes/faultInjectingClient';
import type { WasmStorage } from 'dev/fakes/wasmStorage';
import type { SpeechErrorCode } from 'services/speechRecognizer';

const FAULT_LABELS: [Fault, string][] = [
  ['http400', 'HTTP 400'],
  ['http429', 'HTTP 429'],
  ['http500', 'HTTP 500'],
  ['timeout', 'Timeout'],
  ['malformedOutput', 'Malformed output'],
];

type SwitchProps = { label: string; isOn?: boolean; onChange: (isOn: boolean) => void };

function LabeledSwitch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
      {label}
    </label>
  );
}

type Props = { dependencies: FakeDependencies; storage: WasmStorage };

export default function FaultSwitches({ dependencies, storage }: Props): ReactElement {
  const { analysisClient, notificationScheduler, permissions, platform, speechRecognizer } =
    dependencies;
  const [activeFault, setActiveFault] = useState<Fault | null>(null);

  function setFault(fault: Fault | null): void {
    analysisClient.fault = fault;
    setActiveFault(fault);
  }

  function setPermissionDenied(isDenied: boolean): void {
    permissions.isGranted = !isDenied;
    notificationScheduler.isPermissionGranted = !isDenied;
  }

  function setRecognizerError(code: SpeechErrorCode | null): void {
    speechRecognizer.startError = code;
    if (code) {
      speechRecognizer.endSession(code);
    }
  }

  return (
    <>
      <fieldset>
        <legend>Network</legend>
        <LabeledSwitch label="Offline" onChange={isOn => platform.setConnected(!isOn)} />
        {FAULT_LABELS.map(([fault, label]) => (
          <LabeledSwitch
            key={fault}
            label={label}
            isOn={fault === activeFault}
            onChange={isOn => setFault(isOn ? fault : null)}
          />
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <LabeledSwitch label="Permission denied" onChange={setPermissionDenied} />
        <LabeledSwitch
          label="On-device unavailable"
          onChange={isOn =>
            (speechRecognizer.onDeviceSupport = isOn ? 'downloadRequired' : 'available')
          }
        />
        <LabeledSwitch
          label="Phone call"
          onChange={isOn => setRecognizerError(isOn ? 'interrupted' : null)}
        />
        <LabeledSwitch
          label="Background"
          onChange={isOn => platform.setVisibility(isOn ? 'background' : 'active')}
        />
        <LabeledSwitch label="Storage full" onChange={isOn => (storage.isFull = isOn)} />
        <LabeledSwitch
          label="Recognizer errors"
          onChange={isOn => setRecognizerError(isOn ? 'other' : null)}
        />
        <button onClick={() => speechRecognizer.endSession()}>Recognizer stop</button>
      </fieldset>
    </>
  );
}
