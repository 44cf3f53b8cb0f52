import { midRangeIssueAt, shortRangeIssueAt } from '@/features/forecast/data/korea/kma/issue-times';

const kst = (text) => Date.parse(`${text}+09:00`);

test.each([
  ['2027-01-01T00:00', '2026-12-31T23:00'],
  ['2027-01-01T02:09', '2026-12-31T23:00'],
  ['2027-01-01T02:10', '2027-01-01T02:00'],
  ['2027-01-01T08:09', '2027-01-01T05:00'],
  ['2027-01-01T23:09', '2027-01-01T20:00'],
  ['2027-01-01T23:10', '2027-01-01T23:00'],
])('at %s the short range is that of %s', (now, issue) => {
  expect(shortRangeIssueAt(kst(now))).toBe(kst(issue));
});

test.each([
  ['2027-01-01T06:29', '2027-01-04', '2026-12-31T18:00'],
  ['2027-01-01T06:30', '2027-01-04', '2027-01-01T06:00'],
  ['2027-01-01T18:30', '2027-01-05', '2027-01-01T18:00'],
  ['2027-01-01T18:30', '2027-01-04', '2027-01-01T06:00'],
])('at %s, with a short range up to %s, the mid range is that of %s', (now, end, issue) => {
  expect(midRangeIssueAt(kst(now), end)).toBe(kst(issue));
});
