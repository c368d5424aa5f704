// Fading ink and spotlight: never items, never exported.
import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {placed, toScreen} from '../canvas/geometry';
import {squareAround} from '../canvas/outlines';
import {platformStyles} from '../device/system';
import {Pieces} from './vectors';

const LINGER_MS = 2000;
const FADE_MS = 400;

const propTypes = {
  live: PropTypes.object.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};

export function FadingInk({live, area, view}) {
  const fading = useStore(live, (state) => state.fading);
  const liftedAt = fading?.liftedAt ?? null;
  const [opacity, setOpacity] = useState(1);
  useEffect(() => {
    setOpacity(1);
    if (liftedAt === null) return undefined;
    let [elapsed, timer] = [0, null];
    const fade = () => {
      elapsed += 25;
      setOpacity(1 - elapsed / FADE_MS);
      if (elapsed < FADE_MS) timer = setTimeout(fade, 25);
      else live.setState({fading: null});
    };
    timer = setTimeout(fade, LINGER_MS);
    return () => clearTimeout(timer);
  }, [live, liftedAt]);
  if (!fading) return null;
  return (
    <View style={[placed(area), platformStyles.ownLayer, {opacity}]}>
      <Pieces pieces={fading.pieces} area={area} view={view} />
    </View>
  );
}

FadingInk.propTypes = propTypes;

export function Spotlight({live, area, view}) {
  const spot = useStore(live, (state) => state.spotlight);
  if (!spot) return null;
  // A ring so thick that its border covers the screen: plain views, no raster.
  const shade = Math.ceil(Math.hypot(area.width, area.height));
  const radius = spot.radius * view.scale + shade;
  const ring = {
    borderRadius: radius,
    borderWidth: shade,
    borderColor: `rgba(0, 0, 0, ${spot.opacity})`,
  };
  const {x, y} = toScreen(view, spot.center);
  return (
    <View
      style={[
        placed(squareAround({x: 0, y: 0}, radius)),
        platformStyles.ownLayer,
        ring,
        {transform: [{translateX: x}, {translateY: y}]},
      ]}
    />
  );
}

Spotlight.propTypes = propTypes;
