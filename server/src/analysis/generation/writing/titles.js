import {listWordClasses} from '../../language/lexicon.js';
import {findHeadNoun} from '../../language/phrases.js';
import {PARTICLES} from '../../language/predicates.js';
import {joinWords} from '../../language/tokens.js';
import {splitWords} from '../../language/words.js';
import {MIN_ACTION_SCORE, SEQUENCE_WORD} from '../passages.js';
import {replaceText, writePhrase} from './text.js';

const MAX_WORD_COUNT = 10;
// The first action of a step titles it unless a later one is much clearer.
const MIN_RELATIVE_SCORE = 0.72;
const MIN_SECOND_ACTION_SCORE = 0.45;
const FILLER_WORD = /^(just|right|here|there|now|then|really|actually|also|very|too|again|first|next|all|little|bit)$/;
const DEMONSTRATIVE = /^(this|that|these|those|my|our|your)$/;

/** Writes a noun phrase for a reader who does not share the speaker's view: "this little cover" → "the little cover". */
function rewriteNounPhrase(tokens) {
  const isBodyPart = listWordClasses(tokens).includes('bodyParts');
  const withoutQuantifier = /^a (little )?bit of /.test(joinWords(tokens))
    ? tokens.slice(tokens.findIndex(({word}) => word === 'of') + 1)
    : tokens;
  const isCounting = (token, index) => token.tag === 'NUM' && token.punctuation && withoutQuantifier[index + 1]?.tag === 'NUM';
  return withoutQuantifier.filter((token, index) => !isCounting(token, index)).map((token, index) => {
    if (token.tag !== 'DET') {
      const isSentenceCase = index === 0 && /^[A-Z][a-z]+$/.test(token.text);
      return isSentenceCase ? replaceText(token, token.word) : token;
    }
    const isOwn = isBodyPart && /^(my|our|your)$/.test(token.word);
    const isReplaced = DEMONSTRATIVE.test(token.word) && index < withoutQuantifier.length - 1;
    return replaceText(token, isOwn ? 'your' : isReplaced ? 'the' : token.word);
  });
}

/** Lists the modifiers that can follow the object in a title, up to the first one that cannot. */
function listTitleModifiers({object, modifiers}) {
  if (modifiers[0]?.isClause) {
    return [{tokens: modifiers[0].tokens, canEnd: true}];
  }
  const phrases = [];
  let previous = object.at(-1);
  for (const {preposition, object: phrase, tokens} of modifiers) {
    const [first] = tokens;
    const isFiller = tokens.every(({word, tag}) => FILLER_WORD.test(word) || tag === 'DET');
    const isPhrase =
      preposition && preposition !== 'like' && phrase.some(({tag, word}) => /NOUN|NUM/.test(tag) && !/^(more|last|way)$/.test(word));
    const isWord = tokens.length === 1 && (PARTICLES.has(first.word) || /ADV|ADJ/.test(first.tag));
    const isLink = tokens.length === 1 && (preposition || first.word === 'and');
    if (previous?.punctuation || !(isFiller || isPhrase || isWord || isLink || PARTICLES.has(tokens.at(-1).word))) {
      break;
    }
    // "To the main unit and the other" can stop before "and", unlike "between 100 and 200".
    const conjunctionIndex =
      isPhrase && preposition !== 'between'
        ? tokens.findIndex(
            ({tag}, index) => tag === 'CCONJ' && tokens[index - 1].tag === 'NOUN' && tokens[index + 1].tag !== 'NOUN',
          )
        : -1;
    if (conjunctionIndex > 0) {
      return [...phrases, {tokens: rewriteNounPhrase(tokens.slice(0, conjunctionIndex)), canEnd: true}];
    }
    if (!isFiller) {
      phrases.push({
        tokens: rewriteNounPhrase(tokens),
        canEnd: !isLink || isWord,
        isParticle: PARTICLES.has(first.word) && isWord,
      });
    }
    previous = tokens.at(-1);
  }
  return phrases;
}

const countWords = (tokens) => splitWords(writePhrase(tokens).replace(/[-/.]/g, ' ')).length;

/** Returns the wordings of an action as an imperative, from the shortest that is complete to the longest. */
function listWordings(action) {
  const {clause, verb, object} = action;
  const afterVerb = clause.tokens[clause.lead.length + 1];
  const isKnownModifier = action.modifiers.some(({tokens}) => tokens[0] === afterVerb);
  const particle = afterVerb?.word === clause.action.particle && !isKnownModifier ? [afterVerb] : [];
  const verbToken = {...replaceText(clause.action.token, verb), punctuation: ''};
  const objectTokens = rewriteNounPhrase(object).map((token, index, {length}) =>
    object !== clause.object && index === length - 1 ? {...token, punctuation: ''} : token,
  );
  let tokens = [verbToken, ...particle, ...objectTokens];
  let wordings = [tokens];
  for (const modifier of listTitleModifiers({
    ...action,
    object: object === clause.object && clause.mood !== 'passive' ? object : [],
  })) {
    const isRequired =
      wordings.length === 1 &&
      (modifier.isParticle || !findHeadNoun(tokens) || (verb === 'put' && !clause.action.particle));
    tokens = [...tokens, ...modifier.tokens];
    if (modifier.canEnd) {
      wordings = isRequired ? [tokens] : [...wordings, tokens];
    }
  }
  return wordings;
}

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
  const lastToken = {...firstTokens.at(-1), punctuation: ''};
  return [
    ...firstTokens.slice(0, -1),
    lastToken,
    {...replaceText(lastToken, conjunction), tag: 'CCONJ'},
    ...secondTokens.slice(isSameVerb ? 1 : 0),
  ];
}

/** @returns {?{action: Action, tokens: Token[]}} The title's words and its main action, or null if none is named. */
export function selectTitle(passages) {
  const actions = passages.flatMap((passage) => passage.actions);
  const bestScore = Math.max(0, ...actions.map(({score}) => score));
  if (bestScore < MIN_ACTION_SCORE) {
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
