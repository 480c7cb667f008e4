import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import LocalizedStrings from 'react-localization';
import {STRING_TABLE} from './stringTable';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

const MEGABYTE = 1024 ** 2;
const GIGABYTE = 1024 ** 3;

// Hermes has no Intl.PluralRules. French uses the singular for 0 too.
function getPluralForm(language, count) {
  return count === 1 || (language === 'fr' && count === 0) ? 'one' : 'other';
}

/** Returns the text and formatting functions of the supported language nearest to `languageTag`, such as 'fr-CA'. */
export function createLocale(languageTag) {
  const strings = new LocalizedStrings(STRING_TABLE, {customLanguageInterface: () => languageTag, logsEnabled: false});
  const language = strings.getLanguage();

  /** Fills `{name}` from `values`. An entry of the form `{one, other}` is chosen by `values.count`. */
  function getText(key, values = {}) {
    const entry = strings.getString(key);
    if (entry === null) {
      throw new Error(`string key ${key} is missing for language ${language}`);
    }
    return strings.formatString(
      typeof entry === 'string' ? entry : entry[getPluralForm(language, values.count)],
      values,
    );
  }

  /** Returns the user's words for the `code` of an ApiError or of a failed SOP, attempt or upload. */
  function getErrorText(error) {
    return strings.getString(`errors.${error?.code}`) ?? getText('errors.unknown');
  }

  function formatDate(date) {
    return dayjs(date).locale(language).format('ll');
  }

  function formatDateTime(date) {
    return dayjs(date).locale(language).format('lll');
  }

  function formatDay(date) {
    if (dayjs().isSame(date, 'day')) {
      return getText('common.today');
    }
    return dayjs().subtract(1, 'day').isSame(date, 'day') ? getText('common.yesterday') : formatDate(date);
  }

  function formatTimeAgo(date) {
    // A device clock behind the server's would otherwise give a time in the future.
    return dayjs(Math.min(dayjs(date).valueOf(), Date.now()))
      .locale(language)
      .fromNow();
  }

  function formatBytes(byteCount) {
    const [key, size] =
      byteCount >= GIGABYTE ? ['common.gigabytes', byteCount / GIGABYTE] : ['common.megabytes', byteCount / MEGABYTE];
    return getText(key, {size: size.toLocaleString(language, {maximumFractionDigits: size < 10 ? 1 : 0})});
  }

  return {language, getText, getErrorText, formatDate, formatDateTime, formatDay, formatTimeAgo, formatBytes};
}
