const DEVELOPMENT = {
  APP_SERVER_URL: 'http://localhost:3000',
  APP_HELPLINE: '0000 000 000',
};

/** Reads the app's settings from the environment; a release has no defaults. */
function readBuildSettings(env, release) {
  const setting = name =>
    env[name]?.trim() || (release ? '' : (DEVELOPMENT[name] ?? ''));
  const serverUrl = setting('APP_SERVER_URL').replace(/\/+$/, '');
  const helpline = setting('APP_HELPLINE');
  if (release && !/^https:\/\/[^/\s]+/.test(serverUrl)) {
    throw new Error(
      'A release build needs APP_SERVER_URL, an https:// address.',
    );
  }
  if (!/\d{3}/.test(helpline)) {
    throw new Error(
      'APP_HELPLINE must be the number to call about a gas leak. A release build has no default.',
    );
  }
  return { serverUrl, helpline, sentryDsn: setting('APP_SENTRY_DSN') };
}

/** A Babel plugin that writes the settings in place of `__BUILD_SETTINGS__`. */
function inlineBuildSettings(babel) {
  const release = babel.env('production');
  return {
    visitor: {
      ReferencedIdentifier(identifier) {
        if (identifier.node.name !== '__BUILD_SETTINGS__') return;
        identifier.replaceWith(
          babel.types.valueToNode(readBuildSettings(process.env, release)),
        );
      },
    },
  };
}

module.exports = { inlineBuildSettings, readBuildSettings };
