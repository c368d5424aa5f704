import {BOARDS, PALETTE} from './colors';
import {frameFor} from './framing';
import {rectOf} from './geometry';
import {newId} from './ids';

export const MAIN = 'main';

export const FONTS = ['system', 'serif', 'mono', 'rounded'];

export const DEFAULT_SETTINGS = {
  temporary: false,
  autoExport: false,
  defaultMode: 'full',
  laserTrailMs: 600,
  exportSize: 'display',
  language: 'device',
  shortcuts: {
    activate: 'D',
    toolkit: 'Q',
    clear: 'Shift+X',
    export: 'Shift+S',
    undo: 'Mod+Z',
    redo: 'Mod+Shift+Z',
  },
  overrides: {},
};

export const DEFAULT_TOOLKIT = {
  position: {x: 1, y: 1},
  folded: false,
  tool: 'pen',
  styles: {},
  font: 'system',
  recentColors: [],
};

export const colorBackdrop = (color) => ({kind: 'color', color});

export const cameraBackdrop = (facing = 'back') => ({
  kind: 'camera',
  facing,
  frozen: false,
});

/** A slide's id is also that of its sheet. */
export const newSlide = (backdrop, screen) => ({
  id: newId(),
  backdrop,
  frame: frameFor(backdrop, rectOf(screen)),
});

export function newCanvas(screen, mode = DEFAULT_SETTINGS.defaultMode) {
  const slide = newSlide(colorBackdrop(BOARDS.whiteboard), screen);
  return {
    mode,
    blurOn: false,
    blurRadius: 12,
    slides: [slide],
    slideId: slide.id,
    miniId: newId(),
    miniFrame: null,
    miniBorderColor: PALETTE.orange,
  };
}
