// The comment of a verdict, composed from its facts. Each sentence reports evidence or says what to do next time; none
// judges the quality of the work.
import {IntlMessageFormat} from 'intl-messageformat';

/**
 * @typedef {object} Fact One finding about a step. Facts are stored, so a code keeps its meaning and its parameters.
 * @property {string} code A key of `FACT_MESSAGES`. The other properties are the arguments of its message, except that
 *   `timeSec` and `endSec` become `time` and `end`.
 */

const en = {
  said: 'Described at {time}.',
  said_and_seen: 'Described at {time}, and the picture matches the expert’s.',
  said_not_seen: 'Said but not seen: described at {time}. Keep the work in view, from the same side as the expert.',
  said_without_reference: 'Described at {time}. The expert’s video has no picture of this step to compare with.',
  seen: 'The picture from {time} to {end} looks like the expert’s for this step.',
  weakly_seen: 'The picture from {time} to {end} is only a weak match for this step.',
  not_said: 'Nothing that was heard matches it. Say what you do as you do it.',
  not_found: 'This step was not found. Next time, do it in view of the camera and say what you do.',
  not_checked: 'This step could not be checked: the expert’s video doesn’t show it. Say what you do as you do it.',
  declined: 'A remark at {time} suggests that this step was left out. If something prevents it, stop and ask.',
  picture_disagrees: 'Yet the picture there looks like the expert’s.',
  quantity_conflict: 'Said {said}; the step says {expected}. Check the value before you go on.',
  term_conflict: 'Said “{said}”; the step says “{expected}”. Read this step again before your next attempt.',
  part_declined: 'Also said “{quote}” at {time}, so a part may have been left out. Do every part of the step.',
  part_missing: 'Nothing that was heard matches “{part}”. Do that part too, and say so.',
  part_uncertain: 'The words may cover only a part of the step. Name each part as you do it.',
  unclear_wording: 'The words leave a doubt that it was done as written.',
  contradicted: 'A remark at another time suggests otherwise.',
  too_late: 'This came too late. Do it before step {stepNumber}, “{title}”.',
  too_early: 'This came too early. Do it after step {stepNumber}, “{title}”.',
  possibly_unrelated: 'It is not certain that this video shows the right procedure.',
  other_language: 'The narration could not be checked in full in this language.',
  free_text: '{text}',
};

const fr = {
  said: 'Étape décrite à {time}.',
  said_and_seen: 'Étape décrite à {time}, et l’image correspond à celle de l’expert.',
  said_not_seen: 'Étape décrite à {time}, mais pas vue. Gardez le travail dans le cadre, du même côté que l’expert.',
  said_without_reference: 'Étape décrite à {time}. La vidéo de l’expert n’en contient aucune image à comparer.',
  seen: 'L’image de {time} à {end} ressemble à celle de l’expert pour cette étape.',
  weakly_seen: 'L’image de {time} à {end} ne correspond que faiblement à cette étape.',
  not_said: 'Rien de ce qui a été entendu n’y correspond. Dites ce que vous faites au fur et à mesure.',
  not_found: 'Cette étape n’a pas été trouvée. La prochaine fois, faites-la face à la caméra en la décrivant.',
  not_checked:
    'Cette étape n’a pas pu être vérifiée : la vidéo de l’expert ne la montre pas. Décrivez-la en la faisant.',
  declined: 'Une remarque à {time} laisse penser que cette étape a été omise. En cas d’obstacle, demandez de l’aide.',
  picture_disagrees: 'Pourtant, l’image à ce moment ressemble à celle de l’expert.',
  quantity_conflict: 'Valeur annoncée : {said} ; l’étape indique {expected}. Vérifiez la valeur avant de continuer.',
  term_conflict: 'Entendu : « {said} » ; l’étape indique « {expected} ». Relisez cette étape avant de réessayer.',
  part_declined: 'Également entendu à {time} : « {quote} ». Une partie a peut-être été omise. Faites toute l’étape.',
  part_missing: 'Rien de ce qui a été entendu ne correspond à « {part} ». Faites aussi cette partie, et dites-le.',
  part_uncertain: 'Les paroles ne couvrent peut-être qu’une partie de l’étape. Nommez chaque partie en la faisant.',
  unclear_wording: 'Les paroles laissent un doute sur le respect de la consigne.',
  contradicted: 'Une remarque faite à un autre moment laisse penser le contraire.',
  too_late: 'Cette étape est venue trop tard. Faites-la avant l’étape {stepNumber}, « {title} ».',
  too_early: 'Cette étape est venue trop tôt. Faites-la après l’étape {stepNumber}, « {title} ».',
  possibly_unrelated: 'Il n’est pas certain que cette vidéo montre la bonne procédure.',
  other_language: 'Le commentaire n’a pas pu être entièrement vérifié dans cette langue.',
  free_text: '{text}',
};

const es = {
  said: 'Descrito en el {time}.',
  said_and_seen: 'Descrito en el {time}, y la imagen coincide con la del experto.',
  said_not_seen:
    'Descrito en el {time}, pero no se ve. Mantén el trabajo a la vista, desde el mismo lado que el experto.',
  said_without_reference: 'Descrito en el {time}. El vídeo del experto no tiene imágenes de este paso para comparar.',
  seen: 'La imagen del {time} al {end} se parece a la del experto en este paso.',
  weakly_seen: 'La imagen del {time} al {end} solo coincide un poco con este paso.',
  not_said: 'Nada de lo que se oyó coincide con él. Di lo que haces mientras lo haces.',
  not_found: 'No se encontró este paso. La próxima vez, hazlo a la vista de la cámara y di lo que haces.',
  not_checked: 'No se pudo comprobar este paso: el vídeo del experto no lo muestra. Di lo que haces mientras lo haces.',
  declined: 'Un comentario en el {time} indica que se omitió este paso. Si algo te lo impide, para y pregunta.',
  picture_disagrees: 'Sin embargo, la imagen de ese momento se parece a la del experto.',
  quantity_conflict: 'Se dijo {said}; el paso indica {expected}. Comprueba el valor antes de seguir.',
  term_conflict: 'Se dijo «{said}»; el paso indica «{expected}». Vuelve a leer este paso antes del próximo intento.',
  part_declined: 'También se dijo «{quote}» en el {time}, así que puede faltar una parte. Haz el paso completo.',
  part_missing: 'Nada de lo que se oyó coincide con «{part}». Haz también esa parte y dilo.',
  part_uncertain: 'Puede que lo dicho cubra solo una parte del paso. Nombra cada parte mientras la haces.',
  unclear_wording: 'Lo dicho deja dudas de que se hiciera como está escrito.',
  contradicted: 'Un comentario de otro momento indica lo contrario.',
  too_late: 'Se hizo demasiado tarde. Hazlo antes del paso {stepNumber}, «{title}».',
  too_early: 'Se hizo demasiado pronto. Hazlo después del paso {stepNumber}, «{title}».',
  possibly_unrelated: 'No es seguro que este vídeo muestre el procedimiento correcto.',
  other_language: 'La narración no se pudo comprobar del todo en este idioma.',
  free_text: '{text}',
};

/** ICU messages by language and fact code. */
export const FACT_MESSAGES = {en, fr, es};

const FORMATS = new Map(
  Object.entries(FACT_MESSAGES).flatMap(([language, messages]) =>
    Object.entries(messages).map(([code, text]) => [`${language} ${code}`, new IntlMessageFormat(text, language)]),
  ),
);

function formatTime(timeSec = 0) {
  return `${Math.floor(timeSec / 60)}:${String(Math.floor(timeSec % 60)).padStart(2, '0')}`;
}

/**
 * @param {Fact[]} facts
 * @param {'en' | 'fr' | 'es'} language
 * @returns {string} Plain text. Quotes and titles stay in the language in which they were said or written.
 */
export function composeComment(facts, language) {
  const formatFact = ({code, timeSec, endSec, ...values}) =>
    FORMATS.get(`${language} ${code}`).format({...values, time: formatTime(timeSec), end: formatTime(endSec)});
  return facts.map(formatFact).join(' ');
}
