import {fillsScreen, fit} from '../canvas/framing';
import {rectOf} from '../canvas/geometry';
import {hasHistory} from '../canvas/history';
import {liveOf} from '../state/live';
import {sheetIn, slideOf} from '../state/selectors';
import {store, update} from '../state/store';
import {boundsOfInk} from '../tools';

export const fitted = (slide, ink, screen) =>
  fit(slide.frame, boundsOfInk(ink), screen);

export const updateSlide = (displayId, id, patch) =>
  update('canvases', displayId, (canvas) => ({
    ...canvas,
    slides: canvas.slides.map((slide) =>
      slide.id === id ? {...slide, ...patch} : slide,
    ),
  }));

export const isUntouched = (sheet) => !sheet.ink.length && !hasHistory(sheet);

export function setView(displayId, view) {
  update('sessions', displayId, {view});
  liveOf(displayId).setState({view: null});
}

/** Shows the whole backdrop and all ink of the current slide. */
export function refit(displayId) {
  const state = store.getState();
  const screen = state.screens[displayId];
  let slide = slideOf(state.canvases[displayId]);
  const sheet = sheetIn(state, slide.id);
  if (fillsScreen(slide.backdrop) && isUntouched(sheet)) {
    slide = {...slide, frame: rectOf(screen)};
    updateSlide(displayId, slide.id, slide);
  }
  const {extent, view} = fitted(slide, sheet.ink, screen);
  update('sessions', displayId, {extent, fitted: view});
  setView(displayId, view);
}
