import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import { readText } from './tools.mjs';

export const ANDROID_MAIN = 'android/app/src/main';
export const IOS_APP = 'ios/SmartGasMeter';

export const readPlist = (...parts) => plist.parse(readText(...parts));

export const elementsOf = (xml, tag) =>
  Array.from(
    new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tag),
  );

export const infoPlist = readPlist(IOS_APP, 'Info.plist');
export const xcodeProject = readText(`${IOS_APP}.xcodeproj/project.pbxproj`);
