// Splits the words after a verb into its particle, its object and its modifiers.
import {PARTICLES} from './predicates.js';

const NOMINAL_TAGS = ['NOUN', 'NUM', 'ADJ'];
// After these, "in" and "on" are particles even before a noun: "put on the gloves", but "stand on the mat".
const PHRASAL_VERB = /^(put|turn|switch|power|plug|pop|snap|slide|slip|screw|add|pour|mix|stir|throw|fill|push|tuck) /;

export const isNominal = (token) => NOMINAL_TAGS.includes(token?.tag);
const isPreposition = (token) => token?.tag === 'ADP' || token?.tag === 'TO';
const startsNounPhrase = (token) => isNominal(token) || token?.tag === 'DET' || token?.tag === 'PRON';

function continuesNounPhrase(previous, [token, next, ...rest]) {
  if (token.tag === 'TO' || previous.tag === 'TO') {
    return previous.tag === 'TO' || ((previous.tag === 'NUM' || previous.word === 'half') && next?.tag === 'NUM');
  }
  if (token.word === 'of' || /^(and|or)$/.test(token.word)) {
    return startsNounPhrase(next) && (next.tag !== 'ADJ' || previous.tag !== 'ADJ' || token.word === 'of');
  }
  if (previous.punctuation) {
    const isList = [next, ...rest].some((other) => other?.tag === 'CCONJ');
    return previous.punctuation === ',' && isNominal(previous) && isNominal(token) && isList;
  }
  if (previous.word === 'of' || previous.tag === 'CCONJ' || previous.word === 'all') {
    return startsNounPhrase(token);
  }
  if (previous.tag === 'PRON' || previous.tag === 'DET') {
    return previous.tag === 'DET' && (isNominal(token) || (token.tag === 'ADV' && next?.tag === 'ADJ'));
  }
  const isResult = previous.tag === 'NOUN' && token.tag === 'ADJ' && !isNominal(next);
  return isNominal(token) && !isResult;
}

/** Returns the noun phrase that `tokens` start with, which may be empty. It includes "of" and "and" phrases. */
export function takeNounPhrase(tokens) {
  if (!startsNounPhrase(tokens[0])) {
    return [];
  }
  const endIndex = tokens.findIndex(
    (_, index) => index > 0 && !continuesNounPhrase(tokens[index - 1], tokens.slice(index)),
  );
  const phrase = endIndex < 0 ? tokens : tokens.slice(0, endIndex);
  return phrase.every(({tag}) => tag === 'ADJ' || tag === 'CCONJ') ? [] : phrase;
}

/** Returns the noun that a noun phrase is about, or undefined for a pronoun: "a box of hex bolts" → "bolts". */
export function findHeadNoun(phrase) {
  return phrase.findLast(
    ({tag, word}) => tag === 'NOUN' && !/^(ones?|things?|stuff|guy|more|way|bit|place|last)$/.test(word),
  );
}

function splitModifiers(tokens) {
  const modifiers = [];
  for (let index = 0; index < tokens.length;) {
    const wordCount = isPreposition(tokens[index]) && /^(of|to)$/.test(tokens[index + 1]?.word) ? 2 : 1;
    const prepositionCount = isPreposition(tokens[index]) ? wordCount : 0;
    const isCutOff = prepositionCount > 0 && tokens[index].punctuation !== '';
    const object = isCutOff ? [] : takeNounPhrase(tokens.slice(index + prepositionCount));
    const endIndex = index + Math.max(1, prepositionCount + object.length);
    const preposition = prepositionCount > 0 ? tokens[index].word : null;
    modifiers.push({preposition, object, tokens: tokens.slice(index, endIndex)});
    index = endIndex;
  }
  return modifiers;
}

function isLeadingParticle(verb, [first, second]) {
  if (!PARTICLES.has(first?.word) || second?.word === 'of') {
    return false;
  }
  const isAlsoPreposition = /^(in|on|over|around|through)$/.test(first.word);
  return !isAlsoPreposition || !startsNounPhrase(second) || PHRASAL_VERB.test(`${verb.lemma} `);
}

/**
 * @param {Token} verb
 * @param {Token[]} tokens The rest of the clause.
 * @returns {{particle: ?string, object: Token[], modifiers: {preposition: ?string, object: Token[], tokens: Token[]}[]}}
 *   A particle after the object ("turn it off") is also one of the `modifiers`.
 */
export function parseComplement(verb, tokens) {
  const leadingParticle = !verb.punctuation && isLeadingParticle(verb, tokens) ? tokens[0] : null;
  const rest = tokens.slice(leadingParticle ? 1 : 0);
  const object = verb.punctuation ? [] : takeNounPhrase(rest);
  const modifiers = splitModifiers(rest.slice(object.length));
  const trailingParticle = modifiers
    .slice(0, 2)
    .findLast((modifier) => modifier.object.length === 0 && PARTICLES.has(modifier.tokens[0].word))?.tokens[0];
  return {particle: (leadingParticle ?? trailingParticle)?.word ?? null, object, modifiers};
}
