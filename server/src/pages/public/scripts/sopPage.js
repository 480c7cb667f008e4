import {initializePage} from './page.js';
import {initializeProcedure} from './procedure.js';

const {renewUrl} = initializePage();
initializeProcedure(renewUrl);
