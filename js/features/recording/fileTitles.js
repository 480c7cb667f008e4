export const TITLE_LENGTH = {min: 3, max: 80};

const CAMERA_NAME_PATTERN = /^(img|vid|pxl|mvi|mov|dsc|dji|video)?[\d\s_.-]*$/i;

const removeExtension = (fileName) => fileName.replace(/\.\w{2,4}$/, '');

/** A name such as IMG_0042.MOV says nothing about the job. */
export const isCameraName = (fileName) => CAMERA_NAME_PATTERN.test(removeExtension(fileName));

/**
 * "change_the-filter.mp4" gives "Change the filter". A hyphen stays in a name that has spaces, and before a digit.
 * `prefix` goes before a name that is too short for a title.
 */
export function createTitle(fileName, prefix) {
  const name = removeExtension(fileName).normalize('NFC').replaceAll('_', ' ');
  const words = (name.includes(' ') ? name : name.replace(/-(?!\d)/g, ' ')).replace(/\s+/g, ' ').trim();
  const [first, ...others] = [...(words.length < TITLE_LENGTH.min ? `${prefix} ${words}` : words)];
  return [...(first.toUpperCase() + others.join(''))].slice(0, TITLE_LENGTH.max).join('').trim();
}
