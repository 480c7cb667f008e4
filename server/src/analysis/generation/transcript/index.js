import {correctNouns, createTopic} from './nounCorrections.js';
import {createSentence, splitSentences} from './sentences.js';
import {correctVerbs} from './verbCorrections.js';
import {listWords} from './words.js';

/**
 * Turns a transcript into parsed sentences.
 * @param {string} topicText The author's title and description, whose words help to correct the recognizer.
 * @returns {import('./sentences.js').Sentence[]}
 */
export function readSentences({transcript, durationSec, markerSecs = []}, topicText) {
  const words = listWords(transcript).filter(({startSec}) => startSec >= 0 && startSec < durationSec);
  const sentences = splitSentences(words, markerSecs);
  // Only a recognizer that reports confidences shows which words to doubt.
  if (!transcript.some((utterance) => utterance.words)) {
    return sentences.map(createSentence);
  }
  const topic = createTopic(words, topicText);
  return sentences.map((sentenceWords) => createSentence(correctNouns(correctVerbs(sentenceWords), topic)));
}
