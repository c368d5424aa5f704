import * as history from '../canvas/history';
import {append, replace, without} from '../canvas/list';
import {finishInput} from '../state/live';
import {sheetIdOf} from '../state/selectors';
import {store, update} from '../state/store';
import {say} from './notify';

function edited(ink, edit) {
  if (edit.add) return append(ink, [edit.add]);
  return edit.remove
    ? without(ink, edit.remove)
    : replace(ink, ...edit.replace);
}

/** Applies what a tool's gesture ended in, as one undo step. */
export const applyEdit = (sheetId, edit) =>
  update('sheets', sheetId, (sheet) =>
    history.commit(sheet, edited(sheet.ink, edit)),
  );

const onActiveSheet = (change, spoken) => (displayId) => {
  finishInput();
  const {canvases, sheets} = store.getState();
  const id = sheetIdOf(canvases[displayId]);
  update('sheets', id, change);
  if (store.getState().sheets[id] !== sheets[id]) say(spoken);
};

export const undo = onActiveSheet(history.undo, 'undone');
export const redo = onActiveSheet(history.redo, 'redone');
export const clear = onActiveSheet(history.clear, 'cleared');
