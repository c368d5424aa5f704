// A draft's marks are opaque and its opacity is applied to all of them at once,
// so that pieces which overlap still give one even tone.

const NO_PIECES = [];

export const opaque = (item) => ({...item, opacity: 1});

/** Shows a whole item as the draft. */
export const showItem = (live, tool, item) =>
  live.setState({
    draft: {
      under: tool.layer === 'under',
      opacity: item.opacity,
      pieces: NO_PIECES,
      tail: {marks: tool.marks(opaque(item)), box: tool.paintedBounds(item)},
    },
  });

export const clearDraft = (live) => live.setState({draft: null});
