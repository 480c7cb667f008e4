// Drafts an SOP from each script in a file of scripts/narration/, and prints how well the drafts match the labels.
// Usage: node scripts/score-drafts.js FILE_NAME
import {readScripts} from './narration/readScripts.js';
import {scoreDrafts} from './narration/scoreDrafts.js';

const scripts = readScripts(process.argv[2]);
console.table({
  punctuated: scoreDrafts(scripts, {isPunctuated: true}),
  unpunctuated: scoreDrafts(scripts, {isPunctuated: false}),
});
