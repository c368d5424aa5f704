// Rendering a path through React costs more than the browser takes to draw it.
import PropTypes from 'prop-types';
import {useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import {invert, mapRect, toScreen} from '../canvas/geometry';
import {areaProps, continues, followingProps} from './live-contract';
import {SheetSvg, markElements} from './marks';
import {platformStyles} from './system';
import {addPath} from './web/svg-paths';

const NONE = [];

// Layout then starts at this element, not at the page.
const ISOLATED = {position: 'absolute', contain: 'strict'};

const APART = {...ISOLATED, ...platformStyles.ownLayer};

const isText = (mark) => mark && !mark.trace;

/** Calls `show` with what `select` reads, now and once for each input event. */
function follow(source, select, show) {
  let shown = select(source.getState());
  let [isDue, isOver] = [false, false];
  function update() {
    const next = select(source.getState());
    if (next !== shown && !isOver) show(next);
    [shown, isDue] = [next, false];
  }
  show(shown);
  const stop = source.subscribe((state) => {
    if (isDue || select(state) === shown) return;
    isDue = true;
    queueMicrotask(update);
  });
  return () => {
    isOver = true;
    stop();
  };
}

function rewriter(group, showTexts) {
  const paths = [];
  let hadText = false;
  return (piece) => {
    const marks = piece?.marks ?? NONE;
    while (paths.length < marks.length) paths.push(addPath(group));
    paths.forEach((show, i) => show(marks[i]?.trace ? marks[i] : null));
    const hasText = marks.some(isText);
    if (hasText || hadText) showTexts(marks.filter(isText));
    hadText = hasText;
  };
}

function appender(group, showTexts) {
  let shown = NONE;
  return (pieces = NONE) => {
    if (!continues(pieces, shown)) {
      group.replaceChildren();
      showTexts(NONE);
      shown = NONE;
    }
    const marks = pieces.slice(shown.length).flatMap((piece) => piece.marks);
    for (const mark of marks) if (mark.trace) addPath(group)(mark);
    if (marks.some(isText)) {
      showTexts((texts) => [...texts, ...marks.filter(isText)]);
    }
    shown = pieces;
  };
}

function Written({writer, source, select, area, view, style}) {
  const group = useRef();
  const [texts, setTexts] = useState(NONE);
  useLayoutEffect(() => {
    const element = group.current;
    element.replaceChildren();
    setTexts(NONE);
    return follow(source, select, writer(element, setTexts));
  }, [writer, source, select]);
  return (
    <SheetSvg rect={area} view={view} style={style}>
      {/* While the painted area stays the same, Chrome keeps its layers. */}
      <rect {...mapRect(invert(view), area)} fill="transparent" />
      <g ref={group} />
      {markElements(texts)}
    </SheetSvg>
  );
}

Written.propTypes = {
  ...areaProps,
  writer: PropTypes.func.isRequired,
  style: PropTypes.object.isRequired,
};

export function LivePiece(props) {
  return <Written {...props} writer={rewriter} style={ISOLATED} />;
}

// On a layer of their own, pieces are not painted again for each move over them.
// Under a see-through parent, that would blend the whole screen for each move.
export function LivePieces({opaque, ...props}) {
  return (
    <Written {...props} writer={appender} style={opaque ? APART : ISOLATED} />
  );
}

LivePieces.propTypes = {opaque: PropTypes.bool};

export function Follower({source, select, view, style}) {
  const element = useRef();
  useLayoutEffect(
    () =>
      follow(source, select, (point) => {
        if (!point) return;
        const {x, y} = toScreen(view, point);
        element.current.style.transform = `translate(${x}px, ${y}px)`;
      }),
    [source, select, view],
  );
  return <View ref={element} style={[platformStyles.ownLayer, style]} />;
}

Follower.propTypes = {...followingProps, style: PropTypes.any};
