import {bindActions} from './dom.js';

bindActions(document, {print: () => window.print()});
