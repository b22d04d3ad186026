import { formatEditDate } from '../../../src/components/library/jamLabels';
import { searchSummaries } from '../../../src/services/library/jamSummaries';

const NOW_MS = new Date('2027-01-11T15:00:00').getTime();

test.each([
  ['2027-01-11T14:59:30', 'Just now'],
  ['2027-01-11T15:00:20', 'Just now'],
  ['2027-01-11T14:59:00', '1 minute ago'],
  ['2027-01-11T12:30:00', '2 hours ago'],
  ['2027-01-10T01:00:00', 'Yesterday'],
  ['2027-01-09T23:00:00', '9 Jan'],
  ['2026-12-28T12:00:00', '28 Dec'],
  ['2026-01-11T12:00:00', '11 Jan 2026'],
  ['2027-02-01T12:00:00', '1 Feb'],
])('an edit at %s local time is shown as "%s"', (localTime, expectedText) => {
  expect(formatEditDate(new Date(localTime).toISOString(), NOW_MS)).toBe(expectedText);
});

test.each([
  ['CAFE', ['Café Lights']],
  ['lights', ['Café Lights', 'Sunday Lights']],
  ['lights sun', ['Sunday Lights']],
  ['夜', ['夜のバス']],
  ['(', []],
  ['  ', ['Café Lights', 'Sunday Lights', '夜のバス']],
])('searching for "%s" finds %j', (query, expectedNames) => {
  const summaries = ['Café Lights', 'Sunday Lights', '夜のバス'].map((name) => ({ name }));

  expect(searchSummaries(summaries, query).map(({ name }) => name)).toEqual(expectedNames);
});
