import { databaseDriver } from '../../src/adapters/databaseDriver';
import { photoPicker } from '../../src/adapters/photoPicker';
import { DatePicker } from './DatePicker';
import { filePicker, fileSharing } from './files';
import { photoFiles } from './photoFiles';
import { printer } from './printer';
import { secureStore } from './secureStore';

function setSystemTheme(preference) {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}

/** Stand-ins for the native modules that a browser lacks, and the adapters that work unchanged. */
export const browserAdapters = {
  databaseDriver,
  DatePicker,
  filePicker,
  fileSharing,
  photoFiles,
  photoPicker,
  printer,
  secureStore,
  setSystemTheme,
};
