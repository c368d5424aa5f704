import PropTypes from 'prop-types';

/** What every live view takes: `select` reads its content from `source`. */
export const followingProps = {
  source: PropTypes.object.isRequired,
  select: PropTypes.func.isRequired,
  view: PropTypes.object.isRequired,
};

export const areaProps = {...followingProps, area: PropTypes.object.isRequired};

/** Whether the list `pieces` is `before` with more at its end. */
export const continues = (pieces, before) =>
  pieces[before.length - 1] === before.at(-1);
