import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const expo = (...args) => execFileSync(process.execPath, ['dev/expo.mjs', ...args], { encoding: 'utf8' });

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expo('export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecode);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} release holds the real services and nothing from dev/, test/ or bench/`, () => {
    const folder = `dist/_expo/static/js/${platform}`;
    const map = readdirSync(folder).find((name) => name.endsWith('.map'));
    const ours = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8')).sources.filter(
      (path) => !path.includes('node_modules'),
    );
    for (const needed of [
      'platform/billing.ts',
      'platform/documents.ts',
      'modules/store-billing/index.ts',
      'app/margin.tsx',
    ]) {
      assert.ok(
        ours.some((path) => path.endsWith(needed)),
        `${needed} is missing`,
      );
    }
    assert.deepEqual(
      ours.filter((path) => /(^|\/)(dev|test|bench)\/|\.test\./.test(path)),
      [],
    );
  });
}

const { ios, android } = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal.modResults;

test('the Android manifest disables cloud backup', () => {
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});

test('the Android manifest requests only INTERNET and VIBRATE', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissionNames.sort(), ['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('Info.plist requests no permission', () => {
  const permissionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissionKeys, []);
});

// A mirrored layout would reverse the price slider relative to its touch coordinates.
test('right-to-left layout is disabled on both platforms', () => {
  const androidFlag = android.strings.resources.string.find(
    ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
  );
  assert.equal(androidFlag._, 'false');
  assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false);
});
