// Words one action as a short imperative.
import {listWordClasses} from '../../language/lexicon.js';
import {findHeadNoun} from '../../language/phrases.js';
import {PARTICLES} from '../../language/predicates.js';
import {joinWords} from '../../language/tokens.js';
import {removeFinalPunctuation, replaceText} from './text.js';

const FILLER_WORD = /^(just|right|here|there|now|then|really|actually|also|very|too|again|first|next|all|little|bit)$/;
const DEMONSTRATIVE = /^(this|that|these|those|my|our|your)$/;
const VAGUE_NOUN = /^(more|last|way)$/;

/** Drops "a bit of", and the numbers that a speaker counts through: "one, two, three screws". */
function shortenNounPhrase(tokens) {
  const startIndex = /^a (little )?bit of /.test(joinWords(tokens))
    ? tokens.findIndex(({word}) => word === 'of') + 1
    : 0;
  const isCounting = ({tag, punctuation}, index) => tag === 'NUM' && punctuation && tokens[index + 1]?.tag === 'NUM';
  return tokens.filter((token, index) => index >= startIndex && !isCounting(token, index));
}

/** Writes a noun phrase for a reader who does not share the speaker's view: "this cover" → "the cover". */
function rewriteNounPhrase(tokens) {
  const isBodyPart = listWordClasses(tokens).includes('bodyParts');
  return shortenNounPhrase(tokens).map((token, index, {length}) => {
    if (token.tag === 'DET' && DEMONSTRATIVE.test(token.word) && index < length - 1) {
      return replaceText(token, isBodyPart && /^(my|our|your)$/.test(token.word) ? 'your' : 'the');
    }
    const isSentenceCase = index === 0 && /^[A-Z][a-z]*$/.test(token.text);
    return isSentenceCase ? replaceText(token, token.word) : token;
  });
}

/** @returns {?('filler'|'phrase'|'particle'|'adverb'|'link')} Null for a modifier that cannot be in a title. */
function classifyModifier({preposition, object, tokens}) {
  if (tokens.every(({word, tag}) => FILLER_WORD.test(word) || tag === 'DET')) {
    return 'filler';
  }
  if (
    preposition &&
    preposition !== 'like' &&
    object.some(({tag, word}) => /NOUN|NUM/.test(tag) && !VAGUE_NOUN.test(word))
  ) {
    return 'phrase';
  }
  const [{word, tag}] = tokens;
  if (tokens.length > 1) {
    return PARTICLES.has(tokens.at(-1).word) ? 'phrase' : null;
  }
  if (PARTICLES.has(word) || /ADV|ADJ/.test(tag)) {
    return PARTICLES.has(word) ? 'particle' : 'adverb';
  }
  return preposition || word === 'and' ? 'link' : null;
}

/** Finds the "and" that starts another thought, as in "to the tester and the other end", but not "between 1 and 2". */
function findConjunctionIndex({preposition, tokens}) {
  const isBreak = ({tag}, index) =>
    tag === 'CCONJ' && tokens[index - 1]?.tag === 'NOUN' && tokens[index + 1]?.tag !== 'NOUN';
  return preposition === 'between' ? -1 : tokens.findIndex(isBreak);
}

/** Lists the modifiers that can follow the object in a title, up to a comma or the first one that cannot. */
function listTitleModifiers({clause, modifiers}) {
  if (modifiers[0]?.isClause) {
    return [{type: 'phrase', tokens: modifiers[0].tokens}];
  }
  const titleModifiers = [];
  for (const modifier of modifiers) {
    const type = classifyModifier(modifier);
    const previousToken = clause.tokens[clause.tokens.indexOf(modifier.tokens[0]) - 1];
    const conjunctionIndex = findConjunctionIndex(modifier);
    if (!type || previousToken.punctuation) {
      break;
    }
    if (conjunctionIndex > 0) {
      return [...titleModifiers, {type, tokens: rewriteNounPhrase(modifier.tokens.slice(0, conjunctionIndex))}];
    }
    if (type !== 'filler') {
      titleModifiers.push({type, tokens: rewriteNounPhrase(modifier.tokens)});
    }
  }
  return titleModifiers;
}

/** Returns the wordings of an action as token arrays, from the shortest that is complete to the longest. */
export function listWordings(action) {
  const {clause, verb, object, modifiers} = action;
  const afterVerb = clause.tokens[clause.lead.length + 1];
  const hasLeadingParticle = afterVerb?.word === clause.action.particle && modifiers[0]?.tokens[0] !== afterVerb;
  let tokens = [
    {...replaceText(clause.action.token, verb), punctuation: ''},
    ...(hasLeadingParticle ? [afterVerb] : []),
    ...removeFinalPunctuation(rewriteNounPhrase(object)),
  ];
  let wordings = [tokens];
  for (const modifier of listTitleModifiers(action)) {
    const needsDestination = verb === 'put' && !clause.action.particle;
    const isRequired =
      wordings.length === 1 && (modifier.type === 'particle' || !findHeadNoun(tokens) || needsDestination);
    tokens = [...tokens, ...modifier.tokens];
    if (modifier.type !== 'link') {
      wordings = isRequired ? [tokens] : [...wordings, tokens];
    }
  }
  return wordings;
}
