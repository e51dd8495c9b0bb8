import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  ANDROID_MAIN,
  elementsOf,
  infoPlist,
  IOS_APP,
  xcodeProject,
} from './projectFiles.mjs';
import { APP, captures, readText, sortedSet } from './tools.mjs';

const languagesIn = (folder, pattern) =>
  captures(readdirSync(path.join(APP, folder)).join('\n'), pattern);

const languages = sortedSet([
  ...languagesIn('src/i18n', /^([a-z]{2,3})$/gm),
  ...languagesIn(IOS_APP, /^([a-z]{2,3})\.lproj$/gm),
]);

const iosTexts = language =>
  Object.fromEntries(
    readText(IOS_APP, `${language}.lproj/InfoPlist.strings`)
      .trim()
      .split(/\r?\n/)
      .map(line => {
        const entry = line.match(/^"(\w+)" = "([^"]+)";$/);
        assert.ok(entry, `Not of the form "key" = "text"; ${line}`);
        return entry.slice(1);
      }),
  );

const androidTexts = folder =>
  Object.fromEntries(
    elementsOf(
      readText(ANDROID_MAIN, 'res', folder, 'strings.xml'),
      'string',
    ).map(element => [element.getAttribute('name'), element.textContent]),
  );

/** A supplier's brand may be the same in every language. */
const APP_NAME = /^(CFBundleDisplayName|app_name)$/;

function assertTranslates(texts, english) {
  assert.deepEqual(
    Object.keys(texts)
      .filter(key => texts[key])
      .sort(),
    Object.keys(english).sort(),
  );
  const stillEnglish = Object.keys(texts).filter(
    key => texts[key] === english[key] && !APP_NAME.test(key),
  );
  assert.deepEqual(stillEnglish, []);
}

test("both systems' settings offer every language", () => {
  assert.ok(languages.includes('hi'));
  assert.deepEqual(sortedSet(infoPlist.CFBundleLocalizations), languages);
  const locales = elementsOf(
    readText(ANDROID_MAIN, 'res/xml/locales_config.xml'),
    'locale',
  );
  assert.deepEqual(
    locales.map(locale => locale.getAttribute('android:name')).sort(),
    languages,
  );
  assert.match(
    readText(ANDROID_MAIN, 'AndroidManifest.xml'),
    /android:localeConfig="@xml\/locales_config"/,
  );
});

test("Xcode bundles every language's texts", () => {
  const [regions] = captures(xcodeProject, /knownRegions = \((.*?)\)/gs);
  const [variants] = captures(
    xcodeProject,
    /isa = PBXVariantGroup;(.*?)name = InfoPlist\.strings;/gs,
  );
  assert.deepEqual(captures(regions, /\b([a-z]+),/g).sort(), languages);
  assert.deepEqual(captures(variants, /\/\* (\w+) \*\//g).sort(), languages);
  assert.deepEqual(
    captures(xcodeProject, /(\w+)\.lproj\/InfoPlist\.strings;/g).sort(),
    languages,
  );
  assert.ok(xcodeProject.includes('InfoPlist.strings in Resources */,'));
});

test("iOS's English texts are the name and purpose strings of Info.plist", () => {
  const shown = Object.entries(infoPlist).filter(
    ([key]) => APP_NAME.test(key) || key.endsWith('UsageDescription'),
  );
  assert.deepEqual(iosTexts('en'), Object.fromEntries(shown));
});

for (const language of languages.filter(code => code !== 'en')) {
  test(`every text of both projects is translated to ${language}`, () => {
    assertTranslates(iosTexts(language), iosTexts('en'));
    assertTranslates(
      androidTexts(`values-${language}`),
      androidTexts('values'),
    );
  });
}
