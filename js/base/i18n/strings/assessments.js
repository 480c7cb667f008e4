import assigning from './assessments/assigning';
import inviting from './assessments/inviting';
import list from './assessments/list';
import result from './assessments/result';
import review from './assessments/review';
import shared from './assessments/shared';

const PARTS = [assigning, inviting, list, result, review, shared];

function mergeParts(language) {
  return Object.assign({}, ...PARTS.map((part) => part[language]));
}

export default {en: mergeParts('en'), fr: mergeParts('fr'), es: mergeParts('es')};
