import {orderBy} from 'natural-orderby';

import {cameraBackdrop, newSlide} from '../canvas/defaults';
import {MOST_SLIDES} from '../canvas/limits';
import {problem} from '../canvas/problem';
import {confirm} from '../controls/confirm';
import {showToast} from '../controls/toast';
import {requestCamera} from '../device/camera';
import {discardPicked, pickImages} from '../device/images';
import {finishInput} from '../state/live';
import {persistence} from '../state/persistence';
import {slideOf} from '../state/selectors';
import {store} from '../state/store';
import {keepLastFrame, showImage} from './backdrop';
import {updateCanvas} from './canvas';
import {importImage} from './import-image';
import {message, messageOf, reporting, say} from './notify';
import {isUntouched, refit} from './view';

const canvasOf = (displayId) => store.getState().canvases[displayId];

const indexOf = ({slides}, id) => slides.findIndex((slide) => slide.id === id);

// The slide that is loading, so that quick clicker presses all count.
const heading = new Map();

export const showSlide = reporting(async (displayId, id) => {
  heading.set(displayId, id);
  await persistence.loadSheet(id);
  if (heading.get(displayId) !== id) return;
  heading.delete(displayId);
  const canvas = canvasOf(displayId);
  const index = indexOf(canvas, id);
  if (id === canvas.slideId || index < 0) return;
  keepLastFrame(displayId, slideOf(canvas));
  updateCanvas(displayId, {slideId: id});
  refit(displayId);
  // Closing may export and clear what was shown, so inked sheets stay at hand.
  if (!store.getState().sheets[canvas.slideId].ink.length) {
    persistence.releaseSheet(canvas.slideId);
  }
  say('slide', {number: index + 1, total: canvas.slides.length});
});

export function stepSlide(displayId, step) {
  const canvas = canvasOf(displayId);
  const from = indexOf(canvas, heading.get(displayId) ?? canvas.slideId);
  const slide = canvas.slides[from + step];
  return slide && showSlide(displayId, slide.id);
}

export function moveSlide(displayId, step) {
  const canvas = canvasOf(displayId);
  const slides = [...canvas.slides];
  const from = indexOf(canvas, canvas.slideId);
  if (!slides[from + step]) return;
  slides.splice(from + step, 0, ...slides.splice(from, 1));
  updateCanvas(displayId, {slides});
}

function removeSlide(displayId, id) {
  const {[id]: removed, ...sheets} = store.getState().sheets;
  const {slides, slideId} = canvasOf(displayId);
  if (slideId === id) return;
  updateCanvas(displayId, {slides: slides.filter((slide) => slide.id !== id)});
  store.setState({sheets});
}

export async function deleteSlide(displayId) {
  finishInput();
  const canvas = canvasOf(displayId);
  const index = indexOf(canvas, canvas.slideId);
  const next = canvas.slides[index + 1] ?? canvas.slides[index - 1];
  const question = {text: message('deleteSlide'), action: message('delete')};
  const inked = store.getState().sheets[canvas.slideId].ink.length > 0;
  if (!next || (inked && !(await confirm(question)))) return;
  await showSlide(displayId, next.id);
  // A sheet's records are deleted only if it is loaded when it goes.
  await persistence.loadSheet(canvas.slideId);
  removeSlide(displayId, canvas.slideId);
}

function checkRoom(displayId, count) {
  if (canvasOf(displayId).slides.length + count > MOST_SLIDES) {
    throw problem('tooManySlides', {limit: MOST_SLIDES});
  }
}

function insertSlide(displayId, backdrop, afterId) {
  const canvas = canvasOf(displayId);
  const slide = newSlide(backdrop, store.getState().screens[displayId]);
  const slides = [...canvas.slides];
  slides.splice(indexOf(canvas, afterId) + 1, 0, slide);
  updateCanvas(displayId, {slides});
  return slide.id;
}

export const addSlide = reporting(async (displayId, backdrop) => {
  checkRoom(displayId, 1);
  const id = insertSlide(displayId, backdrop, canvasOf(displayId).slideId);
  await showSlide(displayId, id);
});

export const addCameraSlide = reporting(async (displayId) => {
  await requestCamera();
  await addSlide(displayId, cameraBackdrop());
});

function blankOnlySlide(displayId) {
  const [only, other] = canvasOf(displayId).slides;
  const isBlank =
    !other &&
    only.backdrop.kind === 'color' &&
    isUntouched(store.getState().sheets[only.id]);
  return isBlank ? only.id : null;
}

async function addImages(displayId, files) {
  try {
    checkRoom(displayId, files.length - (blankOnlySlide(displayId) ? 1 : 0));
  } catch (error) {
    await Promise.all(files.map(discardPicked));
    throw error;
  }
  const added = [];
  const failures = [];
  for (const [i, picked] of orderBy(files, ({name}) => name).entries()) {
    showToast({text: message('importing', {done: i + 1, total: files.length})});
    try {
      const backdrop = {kind: 'image', image: await importImage(picked)};
      const blank = blankOnlySlide(displayId);
      const afterId = added.at(-1) ?? canvasOf(displayId).slideId;
      added.push(insertSlide(displayId, backdrop, afterId));
      if (added.length === 1) await showSlide(displayId, added[0]);
      if (blank) removeSlide(displayId, blank);
    } catch (error) {
      failures.push(messageOf(error));
    }
  }
  showToast({
    text: [message('added', {count: added.length}), ...failures].join(' '),
    isError: failures.length > 0,
  });
}

export const pickSlides = reporting(async (displayId, from) => {
  const files = await pickImages({from, multiple: true});
  if (files.length) await addImages(displayId, files);
});

/** One pasted or dropped image is the backdrop; several are slides. */
export const receiveImages = reporting(async (files) => {
  const {selectedId} = store.getState();
  if (files.length > 1) await addImages(selectedId, files);
  else if (files.length) await showImage(selectedId, files[0]);
});
