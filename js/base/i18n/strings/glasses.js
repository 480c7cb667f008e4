import en from './glasses/en';
import es from './glasses/es';
import fr from './glasses/fr';

export default {en, fr, es};
