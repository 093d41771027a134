import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';

// On Android, the picker package requires these at import. Its Jest helpers replace the dialogs.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

// Compiling the WebAssembly module is the only step of a launch that `flushTasks` cannot await.
beforeAll(() => initSqlJs());

// React and React Navigation report caught render errors and unhandled actions only on the console.
afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});
