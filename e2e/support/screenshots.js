import {PHONE_VIEWPORT} from './stack.js';

export const LONGEST_NAME = 'Trainee with the longest name that the form accepts, from the northern depot 120';
// The preview has no font scale. Half a phone's size leaves text as little room as 200% does.
export const LARGE_TEXT_VIEWPORTS = [{width: 195, height: 422}, {width: 320, height: 568}, PHONE_VIEWPORT];
