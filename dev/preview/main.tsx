import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createRoot } from 'react-dom/client';

import { createHttpAnalysisClient } from 'adapters/httpAnalysisClient';
import { systemClock } from 'adapters/systemClock';
import { findLiveMeeting } from 'database/meetingRepository';
import { openDatabase } from 'database/openDatabase';
import { DEV_ANALYSIS_TOKEN } from 'dev/devToken';
import { createFakeDependencies } from 'dev/fakes/fakeDependencies';
import { createWasmStorage } from 'dev/fakes/wasmStorage';
import ControlPanel from 'dev/preview/ControlPanel';
import { LAUNCH_MODES, type LaunchMode } from 'dev/preview/launchModes';
import { registerFonts } from 'dev/preview/registerFonts';
import { startScriptPlayer } from 'dev/preview/scriptPlayer';

import './preview.css';
import App from '../../App';

// sqlite-wasm warns that OPFS is unavailable. The preview stores its database in localStorage.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
const sqlite = await initializeSqlite();
const storage = createWasmStorage(new sqlite.oo1.JsStorageDb('local'));
const database = openDatabase(storage.openConnection());
const deviceLanguage = navigator.language.startsWith('ja') ? 'ja' : 'en';
const dependencies = createFakeDependencies({
  clock: systemClock,
  openConnection: storage.openConnection,
  analysisClient: createHttpAnalysisClient({ baseUrl: location.origin, token: DEV_ANALYSIS_TOKEN }),
  deviceLanguage,
});
dependencies.flagStorage = {
  getFlag: async name => sessionStorage.getItem(name) !== null,
  setFlag: async name => sessionStorage.setItem(name, 'true'),
  clearFlags: async () => sessionStorage.clear(),
};
const player = startScriptPlayer(dependencies.speechRecognizer, () => findLiveMeeting(database));

const panelElement = document.getElementById('panel') as HTMLElement;
const phoneRoot = createRoot(document.getElementById('phone') as HTMLElement);
let launchCount = 0;

function launchApp(mode: LaunchMode): void {
  launchCount += 1;
  document.documentElement.lang = dependencies.platform.getDeviceLanguage();
  phoneRoot.render(<App key={launchCount} dependencies={LAUNCH_MODES[mode](dependencies)} />);
}

// An open sheet traps the focus. Hiding the panel's focus events from it keeps the panel usable.
window.addEventListener(
  'focus',
  event => event.composedPath().includes(panelElement) && event.stopPropagation(),
  true,
);

registerFonts();
launchApp('normal');
createRoot(panelElement).render(
  <ControlPanel
    dependencies={dependencies}
    storage={storage}
    database={database}
    player={player}
    onLaunch={launchApp}
  />,
);
