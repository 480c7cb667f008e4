import {splitWords} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {getMeanConfidence} from '../transcript/sentences.js';
import {truncateText, writeSentence} from './prose.js';

const MAX_PURPOSE_LENGTH = 1000;
const MIN_CONFIDENCE = 0.93;
const REASON = /\b(because|so that|in order to|to (keep|prevent|avoid|stop)|important)\b/;

function describeTitle(title) {
  const subject = title
    .trim()
    .replace(/^how to /i, '')
    .replace(/[.!?]+$/, '');
  const words = splitWords(subject);
  // "Oil change" also starts with a verb's spelling, so only an article shows that the title is an instruction.
  const isInstruction =
    findActionVerb(words[0])?.form === 'base' && words.slice(1, 4).some((word) => /^(an?|the|your)$/.test(word));
  return isInstruction ? `How to ${subject[0].toLowerCase()}${subject.slice(1)}.` : `Standard procedure: ${subject}.`;
}

/** "Today I'll show you how to bleed a radiator" → "How to bleed a radiator." */
function describeTopic({words}) {
  const index = words.findIndex(({text}, wordIndex) => text === 'how' && words[wordIndex + 1]?.text === 'to');
  return index < 0 || words.length - index < 4 ? null : writeSentence(words.slice(index));
}

/**
 * Returns the author's description, or else the topic and reasons from the introduction, or else the title as a
 * sentence. Warnings in the introduction concern the whole job, so they follow in every case.
 */
export function writePurpose({title, description, introduction}) {
  const clearSentences = description?.trim()
    ? []
    : introduction.filter((sentence) => getMeanConfidence([sentence]) >= MIN_CONFIDENCE);
  const topicSentence = clearSentences.find(describeTopic);
  const remarks = introduction.filter(
    (sentence) =>
      sentence !== topicSentence &&
      (sentence.cautionScore > 0 || (clearSentences.includes(sentence) && REASON.test(sentence.text))),
  );
  const opening = description?.trim() || (topicSentence ? describeTopic(topicSentence) : describeTitle(title));
  const separator = /[.!?]$/.test(opening) || remarks.length === 0 ? '' : '.';
  return truncateText(
    [opening + separator, ...remarks.map(({words}) => writeSentence(words))].join(' '),
    MAX_PURPOSE_LENGTH,
  );
}
