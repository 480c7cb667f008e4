export const ROW_HEIGHT = 48;
export const COLUMN_WIDTH = 48;
export const NAME_WIDTH = 128;
export const ROW_PAGE_SIZE = 50;
export const COLUMN_PAGE_SIZE = 25;

// A range moves in steps of this many cells, so that most scroll events render nothing.
const RANGE_STEP = 4;

/** Returns the indexes `{start, end}` (end exclusive) of the cells in view, with a margin on both sides. */
export function getCellRange({offset, viewLength, cellLength}) {
  const firstIndex = Math.floor(Math.max(0, offset) / cellLength / RANGE_STEP) * RANGE_STEP;
  return {
    start: Math.max(0, firstIndex - RANGE_STEP),
    end: firstIndex + Math.ceil(viewLength / cellLength) + 2 * RANGE_STEP,
  };
}

/** Returns the cursors of the pages that overlap `range`. `cursors` has one for each loaded page of `pageSize`. */
export function listPageCursors(cursors, {start, end}, pageSize) {
  return cursors.slice(Math.floor(start / pageSize), Math.ceil(end / pageSize));
}

/**
 * Returns a function that looks a cell up in `tiles`, the loaded replies of GET /reports/training-matrix.
 * It returns null for an SOP that is not assigned, and undefined when no tile covers the cell.
 */
export function indexTiles(tiles) {
  const cellsByKey = new Map();
  for (const {items, sops} of tiles) {
    for (const {traineeId, cells} of items) {
      sops.forEach(({id}) => cellsByKey.set(`${traineeId} ${id}`, null));
      cells.forEach((cell) => cellsByKey.set(`${traineeId} ${cell.sopId}`, cell));
    }
  }
  return (traineeId, sopId) => cellsByKey.get(`${traineeId} ${sopId}`);
}
