import { findSettings, saveSettings } from 'database/settingsRepository';
import { getDefaultSettings, type Settings } from 'domain/settings';
import type { AppServices } from 'services/appServices';
import type { ServiceContext } from 'services/serviceContext';

export function getSettings({ database, platform }: ServiceContext): Settings {
  return findSettings(database) ?? getDefaultSettings(platform.getDeviceLanguage());
}

export function updateSettings(services: AppServices, changes: Partial<Settings>): void {
  saveSettings(services.database, { ...getSettings(services), ...changes });
  if (changes.onDeviceOnly !== undefined) {
    services.listening.restartRecognition();
  }
}
