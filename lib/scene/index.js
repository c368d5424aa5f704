import PropTypes from 'prop-types';
import {memo, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {blurOnSheet} from '../canvas/framing';
import {
  compose,
  invert,
  mapRect,
  placed,
  rectOf,
  shifting,
} from '../canvas/geometry';
import {frameOn, miniInkView} from '../canvas/mini-frame';
import Backdrop, {groundOf} from './backdrop';
import Ink from './ink';
import {createShelf} from './shelf';

export const BORDER = 3;

const styles = StyleSheet.create({
  clipped: {overflow: 'hidden', pointerEvents: 'none'},
  moving: {...StyleSheet.absoluteFill, transformOrigin: 'top left'},
});

/** During a pinch, moves what is already drawn instead of redrawing it. */
function Pinched({live, lens, view, children}) {
  const now = useStore(live, (state) => state.view);
  const {scale, x, y} = compose(now ? compose(lens, now) : view, invert(view));
  const transform = [{translateX: x}, {translateY: y}, {scale}];
  return <View style={[styles.moving, now && {transform}]}>{children}</View>;
}

Pinched.propTypes = {
  live: PropTypes.object.isRequired,
  lens: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
  children: PropTypes.node,
};

/** The mini panel's interior and border, over the backdrop `behind`. */
function Panel({mini, screen, lens, size, behind, inkProps}) {
  const {live} = inkProps;
  const dragged = useStore(live, (state) => state.panel);
  const frame = dragged?.frame ?? frameOn(mini.frame, screen);
  const rect = mapRect(lens, frame);
  // A resize leaves the ink still on the display, so all of it is drawn once.
  const window = dragged?.resizing ? rectOf(size) : rect;
  const origin = compose(
    lens,
    compose(shifting(frame.x, frame.y), miniInkView(frame)),
  );
  const [x, y] = [origin.x - window.x, origin.y - window.y].map(
    (value) => Math.round(value * 1e4) / 1e4,
  );
  const view = useMemo(() => ({scale: lens.scale, x, y}), [lens.scale, x, y]);
  const inside = (area) => placed(mapRect(shifting(-rect.x, -rect.y), area));
  const border = {
    left: rect.x - BORDER,
    top: rect.y - BORDER,
    borderWidth: BORDER,
    borderColor: mini.borderColor,
    width: rect.width + 2 * BORDER,
    height: rect.height + 2 * BORDER,
  };
  return (
    <>
      <View style={[placed(rect), border]} />
      <View style={[placed(rect), styles.clipped]}>
        {behind && <View style={inside(rectOf(size))}>{behind}</View>}
        <View style={inside(window)}>
          <Ink
            key={inkProps.sheetId}
            {...inkProps}
            view={view}
            width={window.width}
            height={window.height}
          />
        </View>
      </View>
    </>
  );
}

Panel.propTypes = {
  mini: PropTypes.object.isRequired,
  screen: PropTypes.object.isRequired,
  lens: PropTypes.object.isRequired,
  size: PropTypes.object.isRequired,
  behind: PropTypes.node,
  inkProps: PropTypes.object.isRequired,
};

/**
 * A display's backdrop and, given `ink`, its drawing. `view` maps the sheet to
 * the display's `screen`, and `lens` maps that to this viewer's `size`.
 */
function Scene({
  size,
  screen,
  lens,
  view: onDisplay,
  slide,
  source,
  blur,
  mini,
  onProblem,
  onMissing,
  ...sheet
}) {
  const [shelf] = useState(createShelf);
  const isInked = Boolean(sheet.ink);
  useEffect(() => (isInked ? shelf.open() : undefined), [isInked, shelf]);
  const inkProps = {...sheet, shelf};
  const view = useMemo(() => compose(lens, onDisplay), [lens, onDisplay]);
  const {ink, live, sheetId} = sheet;
  const pinch = {live, lens, view};
  const backdrop = {
    slide,
    source,
    view,
    blur: blurOnSheet(blur, slide.frame, screen),
  };
  const blurArea = mini && mapRect(lens, frameOn(mini.frame, screen));
  const ground = {backgroundColor: groundOf(slide.backdrop)};
  return (
    <View aria-hidden style={[placed(rectOf(size)), styles.clipped, ground]}>
      <Pinched {...pinch}>
        <Backdrop
          {...backdrop}
          blurArea={blurArea}
          onProblem={onProblem}
          onMissing={onMissing}
        />
        {ink && !mini && (
          <Ink
            key={sheetId}
            {...inkProps}
            view={view}
            width={size.width}
            height={size.height}
          />
        )}
      </Pinched>
      {mini && (
        <Panel
          {...{mini, screen, lens, size, inkProps}}
          behind={
            blur > 0 &&
            !source && (
              <Pinched {...pinch}>
                <Backdrop {...backdrop} />
              </Pinched>
            )
          }
        />
      )}
    </View>
  );
}

Scene.propTypes = {
  size: PropTypes.object.isRequired,
  screen: PropTypes.object.isRequired,
  lens: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
  slide: PropTypes.object.isRequired,
  source: PropTypes.string,
  blur: PropTypes.number.isRequired,
  mini: PropTypes.object,
  onProblem: PropTypes.func,
  onMissing: PropTypes.func,
};

export default memo(Scene);
