import { expect, test } from 'vitest';
import { resolveWorkedInterval } from './timesheets';

const LONDON = 'Europe/London';

test('a start just before a midnight shift is on the previous day', () => {
  const current = {
    start: '2027-01-12T00:00:00.000Z',
    end: '2027-01-12T08:00:00.000Z',
  };
  expect(
    resolveWorkedInterval(current, { start: '23:50', end: '08:00' }, LONDON),
  ).toEqual({ ...current, start: '2027-01-11T23:50:00.000Z' });
});

test('a start just after midnight on a night shift is on the next day', () => {
  const current = {
    start: '2027-01-12T22:00:00.000Z',
    end: '2027-01-13T06:00:00.000Z',
  };
  expect(
    resolveWorkedInterval(current, { start: '00:15', end: '06:00' }, LONDON),
  ).toEqual({ ...current, start: '2027-01-13T00:15:00.000Z' });
});

test('an unedited end in the repeated hour keeps its second occurrence', () => {
  const current = {
    start: '2027-10-30T17:00:00.000Z',
    end: '2027-10-31T01:30:00.000Z',
  };
  expect(
    resolveWorkedInterval(current, { start: '18:30', end: '01:30' }, LONDON)
      .end,
  ).toBe(current.end);
});
