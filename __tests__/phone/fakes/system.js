// React Native's own modules, as far as they read the phone.
import {phone} from './phone';

const emitter = () =>
  jest.requireActual(
    'react-native/Libraries/EventEmitter/RCTDeviceEventEmitter',
  ).default;

export const AppState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (type, listener) =>
    emitter().addListener(`appState:${type}`, listener),
};

export const DeviceInfo = {
  getConstants: () => ({
    Dimensions: {window: phone.screen, screen: phone.screen},
  }),
};

export const PlatformConstants = {
  getConstants: () => ({
    isTesting: true,
    reactNativeVersion: {major: 0, minor: 86, patch: 3},
    get Version() {
      return phone.apiLevel;
    },
  }),
};

export const Settings = {
  get: (key) => (key === 'AppleLanguages' ? phone.languages : undefined),
};

export const I18nManager = {
  isRTL: false,
  getConstants: () => ({
    isRTL: false,
    localeIdentifier: phone.languages[0].replace('-', '_'),
  }),
};

export const keepAwake = {
  activateKeepAwake() {
    phone.isKeptAwake = true;
  },
  deactivateKeepAwake() {
    phone.isKeptAwake = false;
  },
};
