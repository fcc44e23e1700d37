import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { runExpo } from '../common/subprocess';
import { BUILD_DIR, ROOT } from '../common/paths';

const EXPECTED_PERMISSIONS = {
  SCHEDULE_EXACT_ALARM: 'declared',
  USE_EXACT_ALARM: 'declared',
  INTERNET: 'removed',
  READ_EXTERNAL_STORAGE: 'removed',
  WRITE_EXTERNAL_STORAGE: 'removed',
  SYSTEM_ALERT_WINDOW: 'removed',
};

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const file = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  for (const [name, expected] of Object.entries(EXPECTED_PERMISSIONS)) {
    const entry = manifest['uses-permission']?.find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );
    const actual = entry && (entry.$['tools:node'] === 'remove' ? 'removed' : 'declared');
    assert.equal(
      actual,
      expected,
      `Permission ${name} is ${actual ?? 'absent'}, expected ${expected}`,
    );
  }
}

function checkIosProject(projectDirectory: string): void {
  const readAppFile = (name: string) =>
    fs.readFileSync(path.join(projectDirectory, 'ios/Wingclock', name), 'utf8');
  assert.match(
    readAppFile('Wingclock.entitlements'),
    /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  );
  assert.match(readAppFile('Info.plist'), /UIInterfaceOrientationLandscapeLeft/);
}

/** Runs `expo prebuild` on a copy of the app config, because prebuild edits package.json. */
export async function checkNativeProjects(): Promise<void> {
  const projectDirectory = path.join(BUILD_DIR, 'prebuild');
  fs.rmSync(projectDirectory, { recursive: true, force: true });
  for (const entry of ['app.config.js', 'package.json', 'assets']) {
    fs.cpSync(path.join(ROOT, entry), path.join(projectDirectory, entry), { recursive: true });
  }
  runExpo(['prebuild', '--no-install', projectDirectory]);
  await checkAndroidManifest(projectDirectory);
  checkIosProject(projectDirectory);
}
