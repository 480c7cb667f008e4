import {compareRevisions} from '../history/compareRevisions';
import {createSaveRequest} from '../editor/content';
import {mergeContent} from '../editor/mergeContent';
import {buildContent} from './factories';

/** Content with one caption for each of `texts`, 5 s apart from `offsetSec`. */
function buildCaptionedContent(texts, offsetSec = 0) {
  const buildCaption = (text, index) => {
    const startSec = offsetSec + 5 * index;
    return {startSec, endSec: startSec + 4, text, isHidden: false};
  };
  return {...buildContent('a'), transcript: texts.map(buildCaption)};
}

const listTexts = ({transcript}) => transcript.map((caption) => caption.text);
const BASE = buildCaptionedContent(['vale', 'filler']);
const LOCAL = buildCaptionedContent(['valve', 'filler']);

test('merges corrections of different captions', () => {
  const remote = buildCaptionedContent(['vale', 'filter']);

  expect(listTexts(mergeContent(BASE, LOCAL, remote))).toEqual(['valve', 'filter']);
});

test('does not apply a correction to the captions of a new video', () => {
  const remote = buildCaptionedContent(['new', 'words'], 1);

  expect(listTexts(mergeContent(BASE, LOCAL, remote))).toEqual(['new', 'words']);
});

test('gives a draft from before captions could be edited those of the SOP', () => {
  const {transcript, ...storedBase} = buildContent('a');
  const storedContent = {...storedBase, title: 'Typed earlier'};

  expect(mergeContent(storedBase, storedContent, BASE)).toEqual({...BASE, title: 'Typed earlier'});
});

test('sends the transcript only when a caption changed', () => {
  expect(createSaveRequest({base: BASE, content: BASE})).not.toHaveProperty('transcript');
  expect(createSaveRequest({base: BASE, content: LOCAL}).transcript).toEqual(LOCAL.transcript);
});

test('lists a corrected caption among the changes of a revision', () => {
  const changes = compareRevisions({...BASE, tools: []}, {...LOCAL, tools: []});

  expect(changes).toMatchObject([{captionChanges: [{before: {text: 'vale'}, after: {text: 'valve'}}]}]);
});
