// What app.json and its plugins would write into the native projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { ROOT } from './lib/run.js';

const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, env }));
const { ios, android } = config._internal.modResults;

test('iOS starts through a scene, as its 27 SDK demands', () => {
  const { UISceneConfigurations: scenes } = ios.infoPlist.UIApplicationSceneManifest;
  const [scene] = scenes.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('both phones stay light in dark mode', () => {
  const strings = Object.fromEntries(android.strings.resources.string.map((s) => [s.$.name, s._]));
  assert.equal(strings.expo_system_ui_user_interface_style, 'light');
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, 'Light');
});

test('iOS asks for no push entitlement, which a free account could not sign', () => {
  assert.equal(Object.hasOwn(ios.entitlements, 'aps-environment'), false);
});
