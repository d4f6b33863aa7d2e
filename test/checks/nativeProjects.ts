import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe } from 'node:test';
import { defineAndroidChecks } from './nativeProjects/androidChecks';
import { defineAutolinkingChecks } from './nativeProjects/autolinkingChecks';
import { defineIosChecks } from './nativeProjects/iosChecks';
import { generateNativeProjects } from './nativeProjects/prebuild';

// Prebuild edits package.json and writes ios/ and android/, so it runs on a copy.
const projectRoot = realpathSync(mkdtempSync(join(tmpdir(), 'peelpress-prebuild-')));

describe('expo prebuild', () => {
  before(() => generateNativeProjects(projectRoot));
  after(() => rmSync(projectRoot, { recursive: true }));

  describe('iOS project', () => defineIosChecks(projectRoot));
  describe('Android project', () => defineAndroidChecks(projectRoot));
  describe('autolinking', () => defineAutolinkingChecks(projectRoot));
});
