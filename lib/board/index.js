import {useIsFocused} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useMemo} from 'react';
import {StatusBar} from 'react-native';

import {MAIN} from '../canvas/defaults';
import {padLens} from '../canvas/framing';
import {useStayAwake} from '../device/system';
import {useAppState} from '../state/selectors';
import Workspace from './workspace';

/** This device's active canvas, or its drawing pad for another display. */
export default function Board({displayId, ...props}) {
  const size = useAppState((state) => state.screens[MAIN]);
  const screen = useAppState((state) => state.screens[displayId]);
  const lens = useMemo(() => padLens(screen, size), [screen, size]);
  const focused = useIsFocused();
  useStayAwake(true);
  return (
    <>
      {focused && <StatusBar hidden />}
      <Workspace
        key={displayId}
        {...{displayId, size, lens, focused}}
        {...props}
      />
    </>
  );
}

Board.propTypes = {displayId: PropTypes.string.isRequired};
