import {splitWords} from '../../text/tokens.js';
import {findActionVerb} from '../../text/verbs.js';
import {truncateText} from './prose.js';

const MAX_PURPOSE_LENGTH = 1000;

/** Returns the author's description, or else a sentence made from the title. */
export function writePurpose({title, description}) {
  if (description?.trim()) {
    return truncateText(description.trim(), MAX_PURPOSE_LENGTH);
  }
  const subject = title
    .trim()
    .replace(/^how to /i, '')
    .replace(/[.!?]+$/, '');
  const [firstWord, secondWord] = splitWords(subject);
  // "Oil change" starts with a verb's spelling too, so only an article shows that the title is an instruction.
  const isInstruction =
    findActionVerb(firstWord)?.form === 'base' && /^(an?|the|your|up|out|down|off)$/.test(secondWord);
  const purpose = isInstruction
    ? `How to ${subject[0].toLowerCase()}${subject.slice(1)}.`
    : `Standard procedure: ${subject}.`;
  return truncateText(purpose, MAX_PURPOSE_LENGTH);
}
