import model from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';
import {findActionVerb} from '../../language/verbs.js';
import {NON_ACTION_VERBS} from '../lexicon.js';
import {isContentWord} from './wordClasses.js';

const nlp = winkNlp(model, ['pos']);

function getForm(text, base) {
  if (text === base) {
    return 'base';
  }
  if (text.endsWith('ing')) {
    return 'gerund';
  }
  return text.endsWith('s') ? 'present' : 'past';
}

/** The tagger is unreliable on unpunctuated speech, so it only serves as a dictionary: can this word be a verb? */
function guessVerb(text) {
  if (!isContentWord(text) || !/^[a-z]{3,}$/.test(text)) {
    return null;
  }
  const token = nlp.readDoc(`they ${text} it`).tokens().itemAt(1);
  const base = token.out(nlp.its.lemma);
  return token.out(nlp.its.pos) === 'VERB' ? {base, form: getForm(text, base)} : null;
}

/**
 * Reads a word as a verb that could state a step.
 * @returns {{base: string, form: string, isListed: boolean}|null} `isListed` is false for a verb of no word list.
 */
export function findVerb(text) {
  const listedVerb = findActionVerb(text);
  const verb = listedVerb ?? guessVerb(text);
  return verb && !NON_ACTION_VERBS.has(verb.base) ? {...verb, isListed: Boolean(listedVerb)} : null;
}
