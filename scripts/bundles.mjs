// Builds the JavaScript that the phones would run, which catches imports that only the web accepts.
import { EXPO_ENV, install, run } from './shell.mjs';

await install();
// Expo ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(`cd mobile && npx expo export -p ios -p android --output-dir dist ${bytecode}`, EXPO_ENV);
