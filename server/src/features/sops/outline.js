// Reads a written procedure, as word processors copy it, into steps. Only list markers and spacing are removed.
import {ApiError} from '../../base/errors.js';

// The limits of PUT /sops/{id}/steps in openapi.yaml.
const MAX_STEP_COUNT = 60;
const MAX_TITLE_LENGTH = 200;
const MAX_DETAIL_LENGTH = 4000;
const MAX_INTRODUCTION_LENGTH = 2000;

const LINE_BREAK = /\r\n|[\n\r\v\f\u2028\u2029]/;
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t]|[\u200b\ufeff]/gu;
// The first match wins. A marker that could be a quantity or a word, such as "1.5" or "o", needs Word's tab after it.
const MARKER_PATTERNS = {
  subnumber: /^\d+(\.\d+)+(\.?\t|\.\s)/,
  number: /^((step|[eé]tape|paso)\s*\d+(\s*[.:)–—-](?!\d)|\t|$)|\(?\d{1,3}(\)|[.:](?!\d)|\t|\s[–—-]\s(?!\d)))/iu,
  letter: /^(\(?([a-z]|[ivx]+)(\)|\.\s)|\(?([A-Z]|[IVX]+)(\)|\.\t))/,
  // Word copies its own bullets as private-use characters, or as the Latin-1 letters at their positions in Wingdings.
  bullet: /^([•·▪▫■□●○◦‣⁃◆❖➢➤►☐✓✔\uf020-\uf0ff]|[*+>–—-]\s|[ov§Øü]\t)/,
};

/** @returns {{text: string, content: string, indent: number, marker: string, style: ?string}} */
function parseLine(rawLine) {
  const line = rawLine.replace(INVISIBLE_CHARACTERS, '');
  const trimmedLine = line.trimStart();
  const kind = Object.keys(MARKER_PATTERNS).find((name) => MARKER_PATTERNS[name].test(trimmedLine)) ?? null;
  const marker = kind ? trimmedLine.match(MARKER_PATTERNS[kind])[0] : '';
  const collapseSpaces = (text) => text.replace(/\s+/g, ' ').trim();
  return {
    text: collapseSpaces(line.replace(/[\uf020-\uf0ff]/g, '•')),
    content: collapseSpaces(trimmedLine.slice(marker.length)),
    indent: line.length - trimmedLine.length,
    marker,
    // Each level of a nested list has its own bullet.
    style: kind === 'bullet' ? marker.trim() : kind,
  };
}

/** The style of the lines that start steps. It is null when those are the lines without a marker. */
function findStepStyle(lines) {
  const markedLines = lines.filter(({style}) => style !== null);
  const isNumbered = (line) => line.style === 'number' && line.indent <= markedLines[0].indent;
  if (markedLines.some(isNumbered)) {
    return 'number';
  }
  const isMostlyUnmarked = lines[0].style === null && markedLines.length < lines.length / 2;
  return isMostlyUnmarked ? null : markedLines[0].style;
}

function listStepIndexes(lines) {
  const stepStyle = findStepStyle(lines);
  const firstIndex = lines.findIndex(({style}) => style === stepStyle);
  const {indent, marker} = lines[firstIndex];
  const startsStep = (line) => line.style === stepStyle && (stepStyle === null || line.indent <= indent + 1);
  const indexes = [...lines.keys()].filter((index) => startsStep(lines[index]));
  // A selection that starts inside the first item is copied without that item's number.
  const isFirstNumberMissing = stepStyle === 'number' && marker.match(/\d+/)[0] === '2' && firstIndex > 0;
  return isFirstNumberMissing ? [0, ...indexes] : indexes;
}

/** A text that is too long for a title is split after a sentence, or else after a word. */
function splitTitle(text) {
  if (text.length <= MAX_TITLE_LENGTH) {
    return [text];
  }
  const start = text.slice(0, MAX_TITLE_LENGTH + 1);
  const [title] = start.match(/^.{10,}?[.!?](?= )/) ?? start.match(/^.+(?= )/) ?? start.match(/^.{100}/u);
  return [title, text.slice(title.length).trim()];
}

function createStep([firstLine, ...otherLines]) {
  // "Step 1" can stand on a line of its own.
  const [text = '', ...details] = [firstLine.content, ...otherLines.map((line) => line.text)].filter(Boolean);
  const [title, ...remainder] = splitTitle(text);
  return {title, detail: [...remainder, ...details].join('\n')};
}

function requireLimits({introduction, steps}) {
  if (steps.length > MAX_STEP_COUNT) {
    throw new ApiError('too_many_steps', `the outline has ${steps.length} steps; the limit is ${MAX_STEP_COUNT}`);
  }
  const longIndex = steps.findIndex(({detail}) => detail.length > MAX_DETAIL_LENGTH);
  if (longIndex !== -1) {
    throw new ApiError('outline_too_long', `step ${longIndex + 1} has more than ${MAX_DETAIL_LENGTH} characters`);
  }
  if (introduction.length > MAX_INTRODUCTION_LENGTH) {
    throw new ApiError('outline_too_long', `the text above step 1 has more than ${MAX_INTRODUCTION_LENGTH} characters`);
  }
}

/**
 * Lines above the first step are the `introduction`. Lines under a step, such as a nested list, are its `detail`.
 * Throws `too_many_steps` or `outline_too_long`.
 * @returns {{introduction: string, steps: {title: string, detail: string}[]}}
 */
export function parseOutline(text) {
  const lines = text
    .toWellFormed()
    .split(LINE_BREAK)
    .map(parseLine)
    .filter((line) => line.text !== '');
  const indexes = lines.length > 0 ? listStepIndexes(lines) : [];
  const introductionLines = lines.slice(0, indexes[0]).map((line) => line.text);
  const steps = indexes.map((lineIndex, index) => createStep(lines.slice(lineIndex, indexes[index + 1])));
  const outline = {introduction: introductionLines.join('\n'), steps: steps.filter(({title}) => title !== '')};
  requireLimits(outline);
  return outline;
}

/** The value of the column `sops.outline`: null when `text` has no steps. */
export function serializeOutline(text = '') {
  const outline = parseOutline(text);
  return outline.steps.length > 0 ? JSON.stringify(outline) : null;
}
