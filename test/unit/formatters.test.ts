import moment from 'moment';
import {getFormatters} from '../../translation/formatters';

// In UTC this instant is on 18 October.
const TIMESTAMP = '2026-10-17T20:55:00-09:30';

test.each([
  ['en', '17 Oct 2026', 'Saturday', '1,234.5'],
  ['fr', '17 oct. 2026', 'samedi', '1\u202F234,5'],
  ['es', '17 oct. 2026', 'sábado', '1234,5'],
  ['ty', '17 nō ’ātopa 2026', 'mahana mā’a', '1\u202F234,5'],
])(
  'formats dates and numbers in %s',
  (language, expectedDate, expectedWeekday, expectedNumber) => {
    const {formatDate, formatWeekday, formatNumber} = getFormatters(language);
    expect(formatDate(TIMESTAMP)).toBe(expectedDate);
    expect(formatWeekday(TIMESTAMP)).toBe(expectedWeekday);
    expect(formatNumber(1234.5)).toBe(expectedNumber);
  },
);

test('formatTime appends the UTC offset only when it differs from the device offset', () => {
  const {formatTime} = getFormatters('en');
  // No time zone has this offset, so it differs from that of any machine.
  expect(formatTime('2026-10-17T20:55:00-08:30')).toBe('20:55 -08:30');
  expect(formatTime(moment('2026-10-17T20:55').format())).toBe('20:55');
});

test('formatNumber pads to decimalCount', () => {
  expect(getFormatters('fr').formatNumber(80, 1)).toBe('80,0');
});
