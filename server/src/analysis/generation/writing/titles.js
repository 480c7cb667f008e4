import {findHeadNoun} from '../../language/phrases.js';
import {joinWords} from '../../language/tokens.js';
import {splitWords} from '../../language/words.js';
import {MIN_TITLE_ACTION_SCORE, SEQUENCE_WORD} from '../passages.js';
import {removeFinalPunctuation, replaceText, writePhrase} from './text.js';
import {listWordings} from './wordings.js';

const MAX_WORD_COUNT = 10;
// The first action of a step titles it unless a later one is much clearer.
const MIN_RELATIVE_SCORE = 0.72;
const MIN_SECOND_ACTION_SCORE = 0.5;

const countWords = (tokens) => splitWords(writePhrase(tokens).replace(/[-/.]/g, ' ')).length;

function selectWording(action, maxWordCount) {
  const wordings = listWordings(action);
  return wordings.findLast((tokens) => countWords(tokens) <= maxWordCount) ?? wordings[0];
}

/** Finds a further action that the speaker adds as its own, unlike a bare imperative that explains an announced step. */
function findSecondAction(first, actions) {
  const isSameSentence = ({sentenceSec}) => sentenceSec === first.sentenceSec;
  const getHeadStem = ({object}) => findHeadNoun(object)?.stem;
  return actions.slice(actions.indexOf(first) + 1).find((action) => {
    const {lead, link} = action.clause;
    const isRepeat = action.verb === first.verb && (!getHeadStem(action) || getHeadStem(action) === getHeadStem(first));
    const isAdded =
      (lead.length > 0 || isSameSentence(action) || !SEQUENCE_WORD.test(joinWords(first.clause.lead))) &&
      ['main', 'coordinate'].includes(link) &&
      !lead.some(({word}) => word === 'or');
    return action.score >= MIN_SECOND_ACTION_SCORE && isAdded && !isRepeat && !action.clause.condition;
  });
}

function joinActions(first, second, conjunction) {
  const isSameObject = second.object === first.object;
  const secondAction = isSameObject ? {...second, object: second.clause.object} : second;
  const firstTokens = selectWording(first, MAX_WORD_COUNT - 1 - countWords(listWordings(secondAction)[0]));
  const secondTokens = selectWording(secondAction, MAX_WORD_COUNT - 1 - countWords(firstTokens));
  const isSameVerb =
    first.verb === second.verb &&
    !first.clause.action.particle &&
    !second.clause.action.particle &&
    firstTokens.at(-1).tag === 'NOUN' &&
    !firstTokens.some(({tag}) => tag === 'ADP') &&
    secondTokens[1]?.tag !== 'ADP';
  const conjunctionToken = {...replaceText(firstTokens[0], conjunction), tag: 'CCONJ'};
  return [...removeFinalPunctuation(firstTokens), conjunctionToken, ...secondTokens.slice(isSameVerb ? 1 : 0)];
}

/** @returns {?{action: Action, tokens: Token[]}} The title's words and its main action, or null if none is named. */
export function selectTitle(passages) {
  const actions = passages.flatMap((passage) => passage.actions);
  const bestScore = Math.max(0, ...actions.map(({score}) => score));
  if (bestScore < MIN_TITLE_ACTION_SCORE) {
    return null;
  }
  const action = actions.find(({score}) => score >= MIN_RELATIVE_SCORE * bestScore);
  const secondAction = findSecondAction(action, actions);
  const purpose = actions[actions.indexOf(action) + 1];
  if (!findHeadNoun(listWordings(action).at(-1)) && purpose?.clause.link === 'purpose') {
    return {action, tokens: joinActions(action, purpose, 'to')};
  }
  const joinedTokens = secondAction && joinActions(action, secondAction, 'and');
  const isJoined = joinedTokens && countWords(joinedTokens) <= MAX_WORD_COUNT;
  return {action, tokens: isJoined ? joinedTokens : selectWording(action, MAX_WORD_COUNT)};
}
