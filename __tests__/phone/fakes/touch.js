// Sends a PointerArea the events that gesture-handler's native side would, in
// each platform's order. The library's own JavaScript runs.
import {isIos} from './phone';

const STATE = {
  undetermined: 0,
  failed: 1,
  began: 2,
  cancelled: 3,
  active: 4,
  end: 5,
};
const EVENT_TYPE = {down: 1, move: 2, up: 3, cancel: 4};
const POINTER_TYPE = {touch: 0, pen: 1, mouse: 2};

const library = () => jest.requireActual('@testing-library/react-native/pure');

function detectorOf(target) {
  let node =
    typeof target === 'string'
      ? library().screen.getByTestId(target, {includeHiddenElements: true})
      : target;
  while (node && !node.props.handlerTags) node = node.parent;
  if (!node) throw new Error('That view is not a PointerArea');
  return node;
}

/**
 * `target` is a testID or an element, and `origin` its place on the page. A
 * point is `{x, y}` in the area, with `id`, `kind` and `pressure` if needed.
 */
export function touchesOn(target, origin = {x: 0, y: 0}) {
  const {handlerTags, onGestureHandlerEvent} = detectorOf(target).props;
  const [panTag, clickTag] = handlerTags;
  const touches = new Map();
  let state = STATE.undetermined;
  let pointerType = POINTER_TYPE.touch;
  let stylusData;

  const send = (nativeEvent, handlerTag = panTag) =>
    library().act(() => {
      onGestureHandlerEvent({nativeEvent: {handlerTag, ...nativeEvent}});
    });

  const touchOf = ({id = 0, x, y}) => ({
    id,
    x,
    y,
    absoluteX: x + origin.x,
    absoluteY: y + origin.y,
  });

  const dataOf = (point) => ({...touchOf(point), pointerType, stylusData});

  const sendTouches = (phase, points) =>
    send({
      state,
      pointerType,
      eventType: EVENT_TYPE[phase],
      changedTouches: points.map(touchOf),
      allTouches: [...touches.values()].map(touchOf),
    });

  function enter(next, point) {
    send({oldState: state, state: next, handlerData: dataOf(point)});
    const isOver = next !== STATE.began && next !== STATE.active;
    state = isOver ? STATE.undetermined : next;
  }

  function note(point) {
    touches.set(point.id ?? 0, point);
    if (point.pressure !== undefined) stylusData = {pressure: point.pressure};
  }

  function down(point) {
    const isFirst = touches.size === 0;
    const type = POINTER_TYPE[point.kind ?? 'touch'];
    if (isFirst) stylusData = undefined;
    note(point);
    // Android learns the type only from the first touch, after reporting it.
    if (isIos()) pointerType = type;
    sendTouches('down', [point]);
    if (!isFirst) return;
    pointerType = type;
    enter(STATE.began, point);
  }

  function move(...points) {
    points.forEach(note);
    sendTouches('move', points);
    if (state === STATE.began) enter(STATE.active, points[0]);
    send({state, handlerData: dataOf(points[0])});
  }

  function up({id = 0} = {}) {
    const point = touches.get(id);
    // On Android a mouse button's release comes first and cancels its touch.
    const isReleased = !isIos() && pointerType === POINTER_TYPE.mouse;
    sendTouches(isReleased ? 'cancel' : 'up', [point]);
    touches.delete(id);
    if (touches.size > 0) return;
    enter(state === STATE.active ? STATE.end : STATE.failed, point);
  }

  return {
    down,
    move,
    up,
    /** The system takes the touches away. */
    cancel() {
      const points = [...touches.values()];
      sendTouches('cancel', points);
      touches.clear();
      enter(STATE.cancelled, points[0]);
    },
    /** Lands on the first point, moves through the others and lifts. */
    drag(first, ...rest) {
      down(first);
      rest.forEach((point) => move({id: first.id, ...point}));
      up(first);
    },
    /** Android only: the pan sees the touch but never begins. */
    rightClick(point) {
      sendTouches('down', [point]);
      pointerType = POINTER_TYPE.mouse;
      const handlerData = dataOf(point);
      send({oldState: 0, state: STATE.began, handlerData}, clickTag);
      sendTouches('up', [point]);
    },
  };
}
