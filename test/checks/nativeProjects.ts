import { realpathSync } from 'node:fs';
import { before, describe } from 'node:test';
import { getTemporaryDirectory } from '../../scripts/support/temporaryDirectory';
import { defineAndroidChecks } from './nativeProjects/androidChecks';
import { defineAutolinkingChecks } from './nativeProjects/autolinkingChecks';
import { defineIosChecks } from './nativeProjects/iosChecks';
import { generateNativeProjects } from './nativeProjects/prebuild';

// Prebuild edits package.json and writes ios/ and android/, so it runs on a copy.
const projectRoot = realpathSync(getTemporaryDirectory());

describe('expo prebuild', () => {
  before(() => generateNativeProjects(projectRoot));

  describe('iOS project', () => defineIosChecks(projectRoot));
  describe('Android project', () => defineAndroidChecks(projectRoot));
  describe('autolinking', () => defineAutolinkingChecks(projectRoot));
});
