import PropTypes from 'prop-types';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {deactivate, wake} from '../actions/canvas';
import {attachBoard, watchBoardBack} from '../actions/shortcuts';
import {MARGIN_COLOR} from '../canvas/colors';
import {
  compose,
  grow,
  mapRect,
  placed,
  rectOf,
  scaling,
  shifting,
} from '../canvas/geometry';
import {
  TITLE_HEIGHT,
  frameOn,
  miniInkView,
  safeRect,
} from '../canvas/mini-frame';
import {cancelConfirm} from '../controls/confirm';
import SheetModal from '../controls/sheet-modal';
import {useKeyboardInset} from '../device/system';
import {finishInput} from '../state/live';
import {slideOf, useAppState, useCanvas} from '../state/selectors';
import Toolkit from '../toolkit';
import Buttons from './buttons';
import DisplayScene from './display-scene';
import {beginTool, pinchHandlers} from './input';
import MiniChrome from './mini-chrome';
import SlideStrip from './slide-strip';
import Surface from './surface';
import TextEditor from './text-editor';

// On a narrow screen the toolkit keeps clear of the slide buttons.
const NARROW = 520;
const SLIDE_BAR = 56;
// On a low one it keeps clear of the buttons in the top corner.
const LOW = 340;
const CORNER_BUTTONS = 96;
const ROOM_FOR_BOTH = 600;

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden'},
  through: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
});

/** An active canvas that takes input. Without `onBackdrop` it shows no buttons. */
export default function Workspace({
  displayId,
  size,
  lens,
  focused = true,
  onBackdrop,
  guide,
}) {
  const {t} = useTranslation();
  const canvas = useCanvas(displayId);
  const screen = useAppState((state) => state.screens[displayId]);
  const displayView = useAppState((state) => state.sessions[displayId].view);
  const [open, setOpen] = useState({});
  const [editing, setEditing] = useState(null);
  const [lift, setLift] = useState(0);
  const [painted, setPainted] = useState(false);
  const onReady = useCallback(() => setPainted(true), []);
  const show = (name, shown) => setOpen((now) => ({...now, [name]: shown}));

  useEffect(() => {
    if (!focused) return undefined;
    function back() {
      if (cancelConfirm()) return;
      const top = ['guide', 'border', 'slides', 'toolkit'].find(
        (name) => open[name],
      );
      if (editing) finishInput();
      else if (top) show(top, false);
      else deactivate(displayId);
    }
    const toggleToolkit = () => show('toolkit', !open.toolkit);
    const stops = [
      attachBoard({displayId, back, toggleToolkit}),
      watchBoardBack(back),
    ];
    return () => stops.forEach((stop) => stop());
  }, [displayId, focused, open, editing]);

  // A small screen or a soft keyboard leaves room for the text or the toolkit.
  const keyboard = useKeyboardInset();
  const cramped = keyboard > 0 || size.height < ROOM_FOR_BOTH;
  const tucked = cramped && editing && !editing.withToolkit;
  const toolkitShown = open.toolkit && !tucked;
  function openToolkit() {
    show('toolkit', true);
    setEditing((now) => now && {...now, withToolkit: true});
  }

  const frame =
    canvas.mode === 'mini' ? frameOn(canvas.miniFrame, screen) : null;
  const rect = frame ? mapRect(lens, frame) : rectOf(size);
  const view = frame
    ? compose(scaling(lens.scale), miniInkView(frame))
    : compose(lens, displayView);
  const safe = useMemo(() => safeRect(size), [size]);
  const crowded = canvas.slides.length > 1 && safe.width < NARROW;
  const dock = useMemo(() => {
    const area = grow(safe, safe.width < 340 ? -2 : -8);
    const low = safe.height < LOW && safe.width >= NARROW;
    return {
      ...area,
      width: area.width - (low ? CORNER_BUTTONS : 0),
      height: area.height - (crowded ? SLIDE_BAR : 0),
    };
  }, [safe, crowded]);

  // Fills the gap under a scene that is lifted for typing.
  const ground = slideOf(canvas).backdrop.color ?? MARGIN_COLOR;

  const pinch = pinchHandlers(displayId, lens);
  const common = {
    onInput: () => wake(displayId),
    onHold: openToolkit,
    onTripleTap: () => deactivate(displayId),
  };
  const begin = (event) =>
    editing
      ? finishInput()
      : beginTool({displayId, view, size: rect, onEdit: setEditing}, event);
  const surface = painted && (
    <Surface
      testID="drawing-surface"
      role="img"
      aria-label={t('board.surface')}
      style={StyleSheet.absoluteFill}
      handlers={{...common, ...(frame ? {} : pinch), begin}}
    />
  );

  return (
    <View
      style={[styles.root, lift > 0 && {backgroundColor: ground}]}
      onPointerDown={common.onInput}
    >
      <View
        style={[styles.through, lift > 0 && {transform: [{translateY: -lift}]}]}
      >
        <DisplayScene
          {...{displayId, size, lens, onReady}}
          audience={!onBackdrop}
          typing={Boolean(editing)}
        />
        {frame ? (
          <>
            <Surface
              testID="backdrop-surface"
              style={StyleSheet.absoluteFill}
              handlers={{...common, ...pinch}}
            />
            <MiniChrome
              {...{displayId, frame, screen, lens}}
              color={canvas.miniBorderColor}
              picking={Boolean(open.border)}
              onPicking={(shown) => show('border', shown)}
            >
              <View testID="mini-panel" style={placed(rect)}>
                {surface}
              </View>
            </MiniChrome>
          </>
        ) : (
          surface
        )}
      </View>
      {onBackdrop && (
        <Buttons
          displayId={displayId}
          area={safe}
          onBackdrop={() => {
            finishInput();
            onBackdrop();
          }}
          onSlides={() => show('slides', !open.slides)}
          onToolkit={toolkitShown || editing ? undefined : openToolkit}
        />
      )}
      {toolkitShown && !open.slides && (
        <Toolkit
          displayId={displayId}
          area={editing ? {...dock, height: dock.height - 2 * SLIDE_BAR} : dock}
          obstacle={
            frame && {
              ...rect,
              y: rect.y - TITLE_HEIGHT,
              height: rect.height + TITLE_HEIGHT,
            }
          }
          onClose={() => show('toolkit', false)}
          onGuide={() => {
            finishInput();
            show('guide', true);
          }}
        />
      )}
      {editing && (
        <TextEditor
          {...{displayId, editing, lift}}
          view={compose(shifting(rect.x, rect.y), view)}
          area={{...safe, screenHeight: size.height}}
          onLift={setLift}
          onToolkit={toolkitShown ? undefined : openToolkit}
          onClose={() => setEditing(null)}
        />
      )}
      {open.slides && (
        <SlideStrip
          displayId={displayId}
          area={safe}
          bottom={size.insets.bottom + 6}
          onClose={() => show('slides', false)}
        />
      )}
      <SheetModal
        visible={Boolean(open.guide && guide)}
        title={t('board.guide')}
        onClose={() => show('guide', false)}
      >
        {guide}
      </SheetModal>
    </View>
  );
}

Workspace.propTypes = {
  displayId: PropTypes.string.isRequired,
  size: PropTypes.object.isRequired,
  lens: PropTypes.object.isRequired,
  focused: PropTypes.bool,
  onBackdrop: PropTypes.func,
  guide: PropTypes.node,
};
