import {parseText} from '../../language/index.js';
import {joinWords} from '../../language/tokens.js';
import {MAX_LENGTHS} from '../../validation.js';
import {truncateText, writeSentence} from './text.js';

const MIN_WORD_CONFIDENCE = 0.5;

/** "Today I'll show you how to bleed a radiator" → "How to bleed a radiator." */
function describeTopic({tokens}) {
  const topic = tokens.slice(tokens.findIndex((_, index) => joinWords(tokens.slice(index, index + 2)) === 'how to'));
  const isConfident = topic.every(({confidence}) => confidence >= MIN_WORD_CONFIDENCE);
  const isImpersonal = !topic.some(({word}) => /^(i|we|my|our|this|that|it)$/.test(word));
  return topic.length >= 4 && isConfident && isImpersonal ? writeSentence(topic) : null;
}

function describeTitle(title) {
  const subject = title.trim().replace(/^how to |[.!?]+$/gi, '');
  const [clause] = parseText(subject)[0]?.clauses ?? [];
  // "Oil change" also starts with a verb's spelling, so only a determiner shows that the title is an instruction.
  const isInstruction =
    clause?.lead.length === 0 &&
    clause.action?.token.form === 'base' &&
    (clause.object[0]?.tag === 'DET' || clause.action.token.isTaggedVerb);
  return isInstruction ? `How to ${subject[0].toLowerCase()}${subject.slice(1)}.` : '';
}

/** Returns the topic that the introduction states, or else the title as a sentence, or else ''. */
export function writePurpose(title, introduction) {
  return truncateText(introduction.map(describeTopic).find(Boolean) ?? describeTitle(title), MAX_LENGTHS.purpose);
}
