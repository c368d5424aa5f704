// A draft is {id, under, opacity, pieces, tail}: pieces that stay and one that
// changes, each {marks, box}. The marks are opaque and the opacity is applied to
// all of them at once, so that pieces which overlap still give one even tone.

const FEW_PIECES = 3;
const REST_MS = 400;

export const opaque = (item) => ({...item, opacity: 1});

/** Shows a whole item as the draft. */
export const showItem = (live, tool, item) =>
  live.setState({
    draft: {
      id: item.id,
      under: tool.layer === 'under',
      opacity: item.opacity,
      tail: {marks: tool.marks(opaque(item)), box: tool.paintedBounds(item)},
    },
  });

export const clearDraft = (live) => live.setState({draft: null});

/**
 * Ends the draft that became `item`. A long one stands in for it until the pen
 * rests, so that lifting does not send the whole stroke to the screen again.
 */
export function liftDraft(live, draft, item) {
  const lifted = draft.pieces.length > FEW_PIECES ? {...draft, item} : null;
  live.setState({draft: null, lifted});
  if (!lifted) return;
  setTimeout(() => {
    const now = live.getState();
    if (now.lifted === lifted && !now.draft) live.setState({lifted: null});
  }, REST_MS);
}
