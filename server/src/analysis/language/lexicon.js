import {readWordList} from './wordLists.js';
import {getStem} from './words.js';

function readStems(name) {
  const entries = readWordList(new URL(`wordLists/${name}.txt`, import.meta.url));
  return new Set(entries.map((entry) => entry.split(' ').map(getStem).join(' ')));
}

const STEMS_BY_LIST = Object.fromEntries(
  ['tools', 'bodyParts', 'hazards', 'weakHazards', 'possibleTools'].map((name) => [name, readStems(name)]),
);

/** Tells whether a word list holds the token at `index`, alone or with the token before it. */
export function isListed(listName, tokens, index) {
  const {stem, tag} = tokens[index];
  const stems = STEMS_BY_LIST[listName];
  const hasFittingTag = tag === 'NOUN' || /hazards/i.test(listName);
  return hasFittingTag && (stems.has(stem) || stems.has(`${tokens[index - 1]?.stem} ${stem}`));
}

/** Returns the names of the word lists that hold any of `tokens`. The name of a tool is no hazard: "danger tag". */
export function listWordClasses(tokens) {
  const isToolModifier = (index) => index + 1 < tokens.length && isListed('tools', tokens, index + 1);
  return Object.keys(STEMS_BY_LIST).filter((listName) =>
    tokens.some((_, index) => isListed(listName, tokens, index) && !isToolModifier(index)),
  );
}
