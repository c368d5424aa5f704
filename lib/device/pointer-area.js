import PropTypes from 'prop-types';
import {useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  MouseButton,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import {isIos} from './phone/platform';
import {trackPointers} from './phone/pointer-tracker';

export {GestureHandlerRootView as PointerRoot} from 'react-native-gesture-handler';

function gestureConfigs(report) {
  const {cancelAll, panCallbacks, secondary} = trackPointers(report);
  return {
    cancelAll,
    // With no distance to wait for, the pan wins over a ScrollView around it.
    pan: {minDistance: 0, ...panCallbacks},
    // Only Android tells mouse buttons apart.
    click: {
      enabled: !isIos,
      mouseButton: MouseButton.RIGHT,
      onBegin: secondary,
    },
  };
}

export function PointerArea({onPointer, ...viewProps}) {
  const listener = useRef(onPointer);
  useLayoutEffect(() => {
    listener.current = onPointer;
  });
  // Made once, so that a render never reconfigures a gesture under way.
  const [{cancelAll, pan, click}] = useState(() =>
    gestureConfigs((event) => listener.current(event)),
  );
  useLayoutEffect(() => cancelAll, [cancelAll]);
  const gesture = useSimultaneousGestures(
    usePanGesture(pan),
    useTapGesture(click),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} collapsable={false} />
    </GestureDetector>
  );
}

PointerArea.propTypes = {onPointer: PropTypes.func.isRequired};
