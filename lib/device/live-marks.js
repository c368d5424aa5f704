// A phone repaints a whole <Svg> for any change, so this one is kept small.
import PropTypes from 'prop-types';
import {memo} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {intersection, mapRect, snapOut, toScreen} from '../canvas/geometry';
import {SheetSvg, markElements} from './marks';

// The <Svg> moves in steps this large, so that most moves leave it in place.
const STEP = 48;

const Mark = memo(({mark}) => markElements([mark]));

Mark.propTypes = {mark: PropTypes.object.isRequired};

export function LiveMarks({source, select, area, view}) {
  const shown = useStore(source, select);
  if (!shown) return null;
  const rect = intersection(snapOut(mapRect(view, shown.box), STEP), area);
  if (!rect.width || !rect.height) return null;
  return (
    <SheetSvg rect={rect} view={view}>
      {shown.marks.map(
        (mark, index) => mark && <Mark key={index} mark={mark} />,
      )}
    </SheetSvg>
  );
}

LiveMarks.propTypes = {
  source: PropTypes.object.isRequired,
  select: PropTypes.func.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};

export function Follower({source, select, view, style}) {
  const point = useStore(source, select);
  if (!point) return null;
  const {x, y} = toScreen(view, point);
  return (
    <View style={[style, {transform: [{translateX: x}, {translateY: y}]}]} />
  );
}

Follower.propTypes = {
  source: PropTypes.object.isRequired,
  select: PropTypes.func.isRequired,
  view: PropTypes.object.isRequired,
  style: PropTypes.any,
};
