// Checks the native code as far as that is possible without Xcode and the Android SDK. It compiles
// nothing. Run it with `npm run native:check`; ktlint must be on PATH.
import { describe } from 'node:test';
import { registerAndroidChecks } from './androidChecks';
import { registerConfigChecks } from './configChecks';
import { registerIosChecks } from './iosChecks';
import { registerModuleChecks } from './moduleChecks';
import { prebuildProject } from './prebuildProject';
import { registerSourceChecks } from './sourceChecks';
import { registerWatchPayloadChecks } from './watchPayloadChecks';

const projectDirectory = prebuildProject();

describe('introspected config', () => registerConfigChecks(projectDirectory));
describe('iOS project', () => registerIosChecks(projectDirectory));
describe('Android project', () => registerAndroidChecks(projectDirectory));
describe('local modules', () => registerModuleChecks(projectDirectory));
describe('native sources', () => registerSourceChecks());
describe('watch payload', () => registerWatchPayloadChecks());
