import {parseTraineeNames} from './parseTraineeNames';

/**
 * Returns as `names` the earlier names that complete the last line of `text`, or else all that are not yet in it.
 * `keptLines` are the lines of `text` that a chosen name follows.
 */
export function suggestNames(text, earlierNames) {
  const lines = text.split('\n');
  const enteredNames = parseTraineeNames(text).map((name) => name.toLowerCase());
  const candidates = earlierNames.filter((name) => !enteredNames.includes(name.toLowerCase()));
  const lastLine = lines.at(-1).trim().toLowerCase();
  const completions = candidates.filter((name) => lastLine !== '' && name.toLowerCase().includes(lastLine));
  const isCompleting = completions.length > 0;
  return {
    names: isCompleting ? completions : candidates,
    keptLines: (isCompleting ? lines.slice(0, -1) : lines).filter((line) => line.trim() !== ''),
  };
}
