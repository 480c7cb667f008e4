// A step needs a title, so the server gives this one to a step for which it found no words. Editors show it as empty.
import {formatDuration} from '../../../base/i18n';

const PLACEHOLDER_PATTERN = /^Follow the video from \d+:\d\d$/;

export const hasPlaceholderTitle = ({title}) => PLACEHOLDER_PATTERN.test(title);

export const createPlaceholderTitle = (startSec) => `Follow the video from ${formatDuration(startSec)}`;

export const getWrittenTitle = (step) => (hasPlaceholderTitle(step) ? '' : step.title);
