export default {en: {}, fr: {}, es: {}};
