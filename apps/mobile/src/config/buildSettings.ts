interface BuildSettings {
  serverUrl: string;
  helpline: string;
  /** Empty turns crash reports off. */
  sentryDsn: string;
}

/** Written in by the bundler: see buildSettings.js in the app's root. */
declare const __BUILD_SETTINGS__: BuildSettings;

export const buildSettings = __BUILD_SETTINGS__;
