import moment from 'moment';
// Metro cannot resolve moment's dynamic require of a locale.
import 'moment/locale/es';
import 'moment/locale/fr';
import type {Language} from '../models/language';

const TAHITIAN_MONTHS =
  'tēnuare_fepuare_māti_’ēperēra_mē_tiunu_tiurai_’ātete_tetepa_’ātopa_novema_tītema'.split(
    '_',
  );

moment.defineLocale('ty', {
  months: TAHITIAN_MONTHS,
  monthsShort: TAHITIAN_MONTHS,
  weekdays:
    'tāpati_monirē_mahana piti_mahana toru_mahana maha_mahana pae_mahana mā’a'.split(
      '_',
    ),
});
// Defining or importing a locale makes it moment's global default.
moment.locale('en');

interface LocaleFormats {
  numberLocale: string;
  dayAndMonth: string;
  date: string;
}

const FORMATS_BY_LANGUAGE: Record<Language, LocaleFormats> = {
  en: {numberLocale: 'en', dayAndMonth: 'D MMMM', date: 'D MMM YYYY'},
  fr: {numberLocale: 'fr', dayAndMonth: 'Do MMMM', date: 'Do MMM YYYY'},
  es: {numberLocale: 'es', dayAndMonth: 'D [de] MMMM', date: 'D MMM YYYY'},
  ty: {
    numberLocale: 'fr',
    dayAndMonth: 'D [nō] MMMM',
    date: 'D [nō] MMMM YYYY',
  },
};

/**
 * Date arguments are ISO 8601: `YYYY-MM`, `YYYY-MM-DD`, or a timestamp, which is
 * shown in its own UTC offset.
 */
export interface Formatters {
  formatDate(isoDate: string): string;
  formatDayAndMonth(isoDate: string): string;
  formatMonth(isoDate: string): string;
  formatMonthAndYear(isoDate: string): string;
  formatWeekday(isoDate: string): string;
  /** Appends the UTC offset when it differs from the device's at that instant. */
  formatTime(timestamp: string): string;
  formatDateTime(timestamp: string): string;
  /** Shows exactly `decimalCount` decimals, or up to 3 if it is omitted. */
  formatNumber(value: number, decimalCount?: number): string;
}

function createFormatters(language: Language): Formatters {
  const formats = FORMATS_BY_LANGUAGE[language];
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

  function createDateFormatter(pattern: string): (isoDate: string) => string {
    return isoDate =>
      moment
        .utc(isoDate.slice(0, 10), moment.ISO_8601)
        .locale(language)
        .format(pattern);
  }

  function formatTime(timestamp: string): string {
    const time = moment.parseZone(timestamp);
    const isDeviceOffset =
      time.utcOffset() === moment(time.valueOf()).utcOffset();
    return time.format(isDeviceOffset ? 'HH:mm' : 'HH:mm Z');
  }

  function formatNumber(value: number, decimalCount?: number): string {
    const numberFormat =
      numberFormats.get(decimalCount) ??
      new Intl.NumberFormat(formats.numberLocale, {
        minimumFractionDigits: decimalCount ?? 0,
        maximumFractionDigits: decimalCount ?? 3,
      });
    numberFormats.set(decimalCount, numberFormat);
    return numberFormat.format(value);
  }

  const formatDate = createDateFormatter(formats.date);
  return {
    formatDate,
    formatDayAndMonth: createDateFormatter(formats.dayAndMonth),
    formatMonth: createDateFormatter('MMMM'),
    formatMonthAndYear: createDateFormatter('MMMM YYYY'),
    formatWeekday: createDateFormatter('dddd'),
    formatTime,
    formatDateTime: timestamp =>
      `${formatDate(timestamp)}, ${formatTime(timestamp)}`,
    formatNumber,
  };
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}
