// What the config plugins must have written into the committed ios/ and android/.

import { readFileSync } from 'node:fs'

import { expect, test } from 'vitest'

const readText = (path) => readFileSync(path, 'utf8')
const readMatches = (path, pattern) => [...readText(path).matchAll(pattern)].map((match) => match[1]).sort()
const packagePath = JSON.parse(readText('app.json')).expo.android.package.replaceAll('.', '/')

test.each([
  'ios/Cueslip/AppDelegate.swift',
  `android/app/src/main/java/${packagePath}/MainApplication.kt`
])('%s loads the device entry in a debug build', (path) => {
  expect(readText(path)).toContain('"dev/booth/device-entry"')
})

test.each(['ios/Cueslip.xcodeproj/project.pbxproj', 'android/app/build.gradle'])('%s runs the settings check', (path) => {
  expect(readText(path)).toContain('scripts/check-phone-settings.js')
})

test('only the Android debug build is signed with the debug key', () => {
  expect(readMatches('android/app/build.gradle', /(\w+) \{[^{}]*signingConfigs\.debug/g)).toEqual(['debug'])
})

test.each([
  'ios/Cueslip/Info.plist',
  'ios/Cueslip/Supporting/ko.lproj/InfoPlist.strings',
  'ios/Cueslip/Supporting/ja.lproj/InfoPlist.strings'
])('%s explains the permissions that the app uses, and no other', (path) => {
  expect(readMatches(path, /NS(\w+)UsageDescription/g)).toEqual(['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])
})

test('the Android manifest requests only the permissions that the app uses', () => {
  expect(readMatches('android/app/src/main/AndroidManifest.xml', /permission\.(\w+)"\/>/g)).toEqual([
    'CAMERA', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'INTERNET', 'POST_NOTIFICATIONS', 'RECORD_AUDIO', 'VIBRATE'
  ])
})
