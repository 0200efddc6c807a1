import type { Database, StoredRow } from 'database/database';
import type { Settings } from 'domain/settings';

export function findSettings(database: Database): Settings | undefined {
  const [row] = database.selectRows<StoredRow<Settings>>(
    'SELECT defaultGranularity, defaultType, language, onDeviceOnly, remindersEnabled FROM settings',
  );
  return (
    row && {
      ...row,
      onDeviceOnly: Boolean(row.onDeviceOnly),
      remindersEnabled: Boolean(row.remindersEnabled),
    }
  );
}

export function saveSettings(database: Database, settings: Settings): void {
  database.saveRow('settings', 'id', {
    ...settings,
    id: 1,
    onDeviceOnly: Number(settings.onDeviceOnly),
    remindersEnabled: Number(settings.remindersEnabled),
  });
}

export function deleteSettings(database: Database): void {
  database.writeRows(['settings'], 'DELETE FROM settings');
}
