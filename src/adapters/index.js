import { createPushGateway } from './createPushGateway';
import { createStoreBilling } from './createStoreBilling';
import { databaseDriver } from './databaseDriver';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { setSystemTheme } from './setSystemTheme';

/** The phone's implementation of everything that `createApp` receives, apart from `apiUrl`. */
export const nativeAdapters = {
  createBilling: createStoreBilling,
  createPushGateway,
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
