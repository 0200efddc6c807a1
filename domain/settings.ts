import type { Granularity, Language, MeetingType } from './meeting';

export type Settings = {
  defaultGranularity: Granularity;
  defaultType: MeetingType;
  /** The recognition language of new meetings. */
  language: Language;
  onDeviceOnly: boolean;
  remindersEnabled: boolean;
};

export function getDefaultSettings(deviceLanguage: Language): Settings {
  return {
    defaultGranularity: 'normal',
    defaultType: 'general',
    language: deviceLanguage,
    onDeviceOnly: true,
    remindersEnabled: false,
  };
}
