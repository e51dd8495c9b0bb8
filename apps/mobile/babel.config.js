const path = require('node:path');
const { inlineBuildSettings } = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    inlineBuildSettings,
    [
      'module-resolver',
      {
        alias: { src: path.join(__dirname, 'src') },
        extensions: ['.ts', '.tsx'],
      },
    ],
    'react-native-worklets/plugin',
  ],
};
