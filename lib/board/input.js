// What a board's gestures do to its display.
import {applyEdit} from '../actions/edit';
import {setView} from '../actions/view';
import {BOARDS} from '../canvas/colors';
import {pinched, visibleRect} from '../canvas/framing';
import {containing, grow, rectOf, toSheet} from '../canvas/geometry';
import {liveOf} from '../state/live';
import {
  settingsFor,
  sheetIdOf,
  slideOf,
  styleOf,
  toolkitIn,
} from '../state/selectors';
import {store} from '../state/store';
import {toolById} from '../tools';

// What a tool lays out by itself, such as a text box, stays this far inside.
const MARGIN = 12;

/** Starts the chosen tool. `view` maps the sheet to a surface of `size`. */
export function beginTool({displayId, view, size, onEdit}, first) {
  const state = store.getState();
  const canvas = state.canvases[displayId];
  const toolkit = toolkitIn(state, displayId);
  const [tool, style] = [toolById(toolkit.tool), styleOf(toolkit)];
  const sheetId = sheetIdOf(canvas);
  const onSheet = (event) => ({
    ...toSheet(view, event),
    t: event.t,
    pressure: first.kind === 'pen' ? event.pressure : undefined,
  });
  const session = tool.begin({
    point: onSheet(first),
    style: {
      color: style.color,
      opacity: Math.min(style.opacity, tool.opacityCap ?? 1),
      size: style.size / view.scale,
      font: toolkit.font,
    },
    unit: 1 / view.scale,
    ink: state.sheets[sheetId].ink,
    live: liveOf(displayId),
    trailMs: settingsFor(state.settings, displayId).laserTrailMs,
    veil: slideOf(canvas).backdrop.color ?? BOARDS.whiteboard,
    visible: grow(visibleRect(view, size), -MARGIN / view.scale),
  });
  return {
    ...session,
    holdsStill: tool.holdsStill,
    move: (event) => session.move(onSheet(event)),
    end() {
      const result = session.end();
      if (result?.edit) onEdit({...result, sheetId});
      else if (result) applyEdit(sheetId, result);
    },
  };
}

/** Pans and zooms a display's backdrop from a surface seen through `lens`. */
export function pinchHandlers(displayId, lens) {
  const live = liveOf(displayId);
  return {
    onPinch({from, to, factor}) {
      const {sessions, screens} = store.getState();
      const {view, extent} = sessions[displayId];
      const pinch = {from: toSheet(lens, from), to: toSheet(lens, to), factor};
      const fitted = containing(extent, rectOf(screens[displayId]));
      live.setState({
        view: pinched(live.getState().view ?? view, pinch, fitted),
      });
    },
    onPinchEnd() {
      const {view} = live.getState();
      if (view) setView(displayId, view);
    },
  };
}
