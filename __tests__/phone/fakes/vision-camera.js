// react-native-vision-camera
import PropTypes from 'prop-types';
import {createElement, useEffect} from 'react';

import {nitroImage, nitroObject, UPRIGHT} from './nitro-image';
import {isIos, phone} from './phone';
import {askFor} from './sharing';

phone.camera.isLoaded = true;

export const CommonResolutions = {QHD_4_3: {width: 1944, height: 2592}};

export const getDefaultCameraDevice = async (position) =>
  phone.cameras.includes(position) ? {position} : undefined;

const isFeeding = (output) =>
  phone.camera.isRunning &&
  phone.camera.outputs.some((one) => one.output === output);

const seen = () => ({
  origin: `${phone.camera.source} camera`,
  corners: UPRIGHT,
});

const createCameraSession = async () => ({
  async configure([connection]) {
    const outputs = connection?.outputs ?? [];
    const previews = outputs.filter(({output}) => output.kind === 'preview');
    if (!phone.camera.isAuthorized) throw new Error('Permission not granted');
    if (previews.length > phone.camera.maxPreviews) {
      throw new Error('Cannot add the connection');
    }
    Object.assign(phone.camera, {
      source: connection?.input.position ?? null,
      outputs,
    });
  },
  async start() {
    Object.assign(phone.camera, {isRunning: true, fail: this.onError});
  },
  async stop() {
    phone.camera.isRunning = false;
    phone.camera.stops++;
  },
  addOnErrorListener(listener) {
    this.onError = listener;
  },
});

function createPhotoOutput({targetResolution: {width, height}}) {
  const output = {
    kind: 'photo',
    outputOrientation: 'up',
    async capturePhoto() {
      if (!isFeeding(output)) throw new Error('PhotoOutput is not connected');
      const isSideways = ['left', 'right'].includes(output.outputOrientation);
      const size = isSideways ? [height, width] : [width, height];
      const content = seen();
      return nitroObject({toImageAsync: () => nitroImage(...size, content)});
    },
  };
  return output;
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    if (phone.camera.isAuthorized) return 'authorized';
    // Android cannot tell a first refusal from no answer.
    return isIos() && phone.prompts.includes('camera')
      ? 'denied'
      : 'not-determined';
  },
  async requestCameraPermission() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined') {
      phone.camera.isAuthorized = askFor('camera');
    }
    return phone.camera.isAuthorized;
  },
  createCameraSession,
  createPhotoOutput,
  createPreviewOutput: () => ({kind: 'preview'}),
  createOrientationManager: () => ({
    currentOrientation:
      phone.screen.width > phone.screen.height ? 'left' : 'up',
    startOrientationUpdates(listener) {
      phone.camera.turn = listener;
    },
    stopOrientationUpdates() {},
  }),
};

export function NativePreviewView({hybridRef, previewOutput, ...props}) {
  useEffect(() => {
    hybridRef.f({
      async takeSnapshot() {
        if (isIos()) throw new Error('takeSnapshot() is not available on iOS');
        if (!isFeeding(previewOutput)) throw new Error("Preview isn't ready");
        return nitroImage(1170, 2532, seen());
      },
    });
  }, [hybridRef, previewOutput]);
  return createElement('PreviewView', {...props, testID: 'camera-preview'});
}

NativePreviewView.propTypes = {
  hybridRef: PropTypes.object.isRequired,
  previewOutput: PropTypes.object.isRequired,
};
