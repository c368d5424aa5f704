// What `react-native` resolves to on the web.
export * from 'react-native-web';

// react-native-modal calls this, and react-native-web no longer has it.
export const InteractionManager = {
  createInteractionHandle: () => 1,
  clearInteractionHandle() {},
};

// react-native-web's own logs an error each time a modal mounts.
export const BackHandler = {
  addEventListener: () => ({remove() {}}),
  removeEventListener() {},
};
