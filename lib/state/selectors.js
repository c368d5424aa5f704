import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {DEFAULT_TOOLKIT, MAIN} from '../canvas/defaults';
import {sheetOf} from '../canvas/history';
import {itemsOf} from '../canvas/list';
import {toolById} from '../tools';
import {store} from './store';

const NO_SHEET = sheetOf();

export const slideOf = (canvas) =>
  canvas.slides.find((slide) => slide.id === canvas.slideId);

export const sheetIdOf = (canvas) =>
  canvas.mode === 'mini' ? canvas.miniId : canvas.slideId;

export const sheetIn = (state, id) => state.sheets[id] ?? NO_SHEET;

export const toolkitIn = (state, id) => state.toolkits[id] ?? DEFAULT_TOOLKIT;

export const isActiveIn = (state, id) =>
  (state.sessions[id]?.status ?? 'inactive') !== 'inactive';

export const styleOf = ({styles, tool}) =>
  styles[tool] ?? toolById(tool).defaults;

export const settingsFor = (settings, displayId) => ({
  ...settings,
  ...settings.overrides[displayId],
});

/** The camera or screen that a backdrop shows live, if any. */
export function liveSourceOf(backdrop) {
  if (backdrop.kind === 'screen') return backdrop.image ? null : 'screen';
  return backdrop.kind === 'camera' && !backdrop.frozen
    ? backdrop.facing
    : null;
}

export function displayName(displays, id, t) {
  if (id === MAIN) return t('board.thisDevice');
  const display = displays.find((known) => known.id === id);
  return display?.name || t('board.display', {number: display?.number ?? ''});
}

export const useAppState = (select) => useStore(store, select);
export const useStatus = () => useAppState((state) => state.status);
export const useSettings = () => useAppState((state) => state.settings);
export const useSelectedId = () => useAppState((state) => state.selectedId);
export const useCanvas = (id) => useAppState((state) => state.canvases[id]);
export const useToolkit = (id) => useAppState((state) => toolkitIn(state, id));
export const useIsActive = (id) =>
  useAppState((state) => isActiveIn(state, id));

export const useActiveSheet = (id, select) =>
  useAppState((state) => select(sheetIn(state, sheetIdOf(state.canvases[id]))));

export function useExports() {
  const list = useAppState((state) => state.exports);
  return useMemo(() => itemsOf(list).reverse(), [list]);
}

export function useConnectedDisplays() {
  const displays = useAppState((state) => state.displays);
  const screens = useAppState((state) => state.screens);
  return useMemo(
    () => [
      {id: MAIN, mirrors: false},
      ...displays.filter(({id}) => screens[id]?.key !== undefined),
    ],
    [displays, screens],
  );
}

export function useDisplayName() {
  const {t} = useTranslation();
  const displays = useAppState((state) => state.displays);
  return (id) => displayName(displays, id, t);
}
