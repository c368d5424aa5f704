// Rendering a path through React costs more than the browser takes to draw it.
import PropTypes from 'prop-types';
import {useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import {invert, mapRect, toScreen} from '../canvas/geometry';
import {SheetSvg, markElements, paintOf, pathData} from './marks';
import {platformStyles} from './system';

const NO_MARKS = [];

// Layout then starts at this element, not at the page.
const ISOLATED = {position: 'absolute', contain: 'strict'};

const attributeOf = (prop) => prop.replace(/[A-Z]/, '-$&').toLowerCase();

const isText = (mark) => mark && !mark.trace;

/** Gives a function that makes the children of `group` show a list of paths. */
function pathWriter(group) {
  const slots = [];

  function write(index, mark) {
    slots[index] ??= {
      path: group.appendChild(
        document.createElementNS(group.namespaceURI, 'path'),
      ),
      props: {},
    };
    const slot = slots[index];
    if (slot.mark === mark) return;
    const props = mark ? {...paintOf(mark), d: pathData(mark.trace)} : {};
    for (const name of Object.keys({...slot.props, ...props})) {
      if (!(name in props)) slot.path.removeAttribute(attributeOf(name));
      else if (props[name] !== slot.props[name]) {
        slot.path.setAttribute(attributeOf(name), props[name]);
      }
    }
    Object.assign(slot, {mark, props});
  }

  return (marks) => {
    for (let i = 0; i < Math.max(marks.length, slots.length); i++) {
      write(i, marks[i]?.trace && marks[i]);
    }
  };
}

export function LiveMarks({source, select, area, view}) {
  const group = useRef();
  const [texts, setTexts] = useState(NO_MARKS);
  useLayoutEffect(() => {
    const element = group.current;
    const writePaths = pathWriter(element);
    let hadText = false;
    function show(state) {
      const marks = select(state)?.marks ?? NO_MARKS;
      writePaths(marks);
      const hasText = marks.some(isText);
      if (hasText || hadText) setTexts(marks.filter(isText));
      hadText = hasText;
    }
    show(source.getState());
    const stop = source.subscribe(show);
    return () => {
      stop();
      element.replaceChildren();
    };
  }, [source, select]);
  return (
    <SheetSvg rect={area} view={view} style={ISOLATED}>
      {/* While the painted area stays the same, Chrome keeps its layers. */}
      <rect {...mapRect(invert(view), area)} fill="transparent" />
      <g ref={group} />
      {markElements(texts)}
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
  const element = useRef();
  useLayoutEffect(() => {
    function place(state) {
      const point = select(state);
      if (!point) return;
      const {x, y} = toScreen(view, point);
      element.current.style.transform = `translate(${x}px, ${y}px)`;
    }
    place(source.getState());
    return source.subscribe(place);
  }, [source, select, view]);
  return <View ref={element} style={[platformStyles.ownLayer, style]} />;
}

Follower.propTypes = {
  source: PropTypes.object.isRequired,
  select: PropTypes.func.isRequired,
  view: PropTypes.object.isRequired,
  style: PropTypes.any,
};
