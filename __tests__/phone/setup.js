// Puts fakes in place of the native libraries, so that lib/device itself runs.
import 'react-native-gesture-handler/jestSetup';

import * as nativeModules from './fakes/native-modules';
import {reset} from './fakes/phone';

const mockFake = (name) => jest.requireActual(`./fakes/${name}`);
const mockDefault = (value) => ({__esModule: true, default: value});

jest.mock('@dr.pogodin/react-native-fs', () => mockFake('fs'));
jest.mock('@react-native-camera-roll/camera-roll', () => mockFake('sharing'));
jest.mock('@react-native-community/blur', () => ({BlurView: 'BlurView'}));
jest.mock(
  '@react-native-documents/picker',
  () => mockFake('pickers').documentPicker,
);
jest.mock(
  '@sayem314/react-native-keep-awake',
  () => mockFake('system').keepAwake,
);
jest.mock('react-native-image-picker', () => mockFake('pickers').photoPicker);
jest.mock('react-native-mmkv-storage', () => mockFake('mmkv'));
jest.mock('react-native-nitro-image', () => mockFake('nitro-image'));
jest.mock('react-native-nitro-modules', () => ({callback: (f) => ({f})}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => mockDefault(mockFake('sharing').share));
jest.mock('react-native-view-shot', () => mockFake('view-shot'));
jest.mock('react-native-vision-camera', () => mockFake('vision-camera'));

Object.entries({
  'AppState/AppState': ['system', 'AppState'],
  'Image/Image': ['core-views', 'Image'],
  'PermissionsAndroid/PermissionsAndroid': ['sharing', 'PermissionsAndroid'],
  'ReactNative/I18nManager': ['system', 'I18nManager'],
  'Settings/Settings': ['system', 'Settings'],
  'Text/Text': ['core-views', 'Text'],
  'Utilities/NativeDeviceInfo': ['system', 'DeviceInfo'],
  'Utilities/NativePlatformConstantsAndroid': ['system', 'PlatformConstants'],
}).forEach(([path, [fake, name]]) =>
  jest.doMock(`react-native/Libraries/${path}`, () =>
    mockDefault(mockFake(fake)[name]),
  ),
);

nativeModules.install();

beforeEach(() => {
  reset();
  nativeModules.reset();
});
