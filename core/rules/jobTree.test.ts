import { expect, test } from 'vitest';
import {
  buildJobTree,
  getEffectiveRate,
  getOvertimeMultiplier,
  getUpcomingRate,
  isBelowMinimumWage,
  listJobAndAncestors,
  listJobAndDescendants,
  type RatedJob,
} from './jobTree';

const TODAY = '2027-03-01';
const RISE = { upcomingRate: '13.00', upcomingRateFrom: '2027-04-01' };

function createJob(
  id: string,
  parentId: string | null,
  fields?: Partial<RatedJob>,
): RatedJob {
  return {
    id,
    parentId,
    payRate: null,
    payUnit: null,
    upcomingRate: null,
    upcomingRateFrom: null,
    overtimeMultiplier: null,
    ...fields,
  };
}

/** root, at 12.00 an hour, then middle, then leaf. */
function createTree(
  fields: Partial<Record<'root' | 'middle' | 'leaf', Partial<RatedJob>>> = {},
) {
  return buildJobTree([
    createJob('root', null, {
      payRate: '12.00',
      payUnit: 'hour',
      ...fields.root,
    }),
    createJob('middle', 'root', fields.middle),
    createJob('leaf', 'middle', fields.leaf),
  ]);
}

test('ancestors are listed nearest first', () => {
  const ids = listJobAndAncestors(createTree(), 'leaf').map(({ id }) => id);
  expect(ids).toEqual(['leaf', 'middle', 'root']);
});

test('descendants never include an ancestor', () => {
  const ids = listJobAndDescendants(createTree(), 'middle').map(({ id }) => id);
  expect(ids).toEqual(['middle', 'leaf']);
});

test('rate and unit are inherited together from the nearest ancestor', () => {
  const tree = createTree({ middle: { payRate: '68.00', payUnit: 'shift' } });
  expect(getEffectiveRate(tree, 'leaf', TODAY)).toEqual({
    rate: '68.00',
    unit: 'shift',
    sourceJobId: 'middle',
  });
});

test('0.00 is a rate and does not inherit', () => {
  const tree = createTree({ leaf: { payRate: '0.00', payUnit: 'hour' } });
  expect(getEffectiveRate(tree, 'leaf', TODAY)?.rate).toBe('0.00');
});

test('a job with no rate up its chain has no effective rate', () => {
  const tree = createTree({ root: { payRate: null, payUnit: null } });
  expect(getEffectiveRate(tree, 'leaf', TODAY)).toBeNull();
});

test('an upcoming rate applies from its first date', () => {
  const tree = createTree({ root: RISE });
  expect(getEffectiveRate(tree, 'leaf', '2027-03-31')?.rate).toBe('12.00');
  expect(getEffectiveRate(tree, 'leaf', '2027-04-01')?.rate).toBe('13.00');
});

test('a job with only an upcoming rate keeps its inherited unit', () => {
  expect(getUpcomingRate(createTree({ leaf: RISE }), 'leaf', TODAY)).toEqual({
    rate: '13.00',
    unit: 'hour',
    sourceJobId: 'leaf',
    from: '2027-04-01',
  });
});

test("a job's own rate hides its ancestor's upcoming rate", () => {
  const tree = createTree({
    root: RISE,
    leaf: { payRate: '15.00', payUnit: 'hour' },
  });
  expect(getUpcomingRate(tree, 'leaf', TODAY)).toBeNull();
});

test('the overtime multiplier is inherited independently of the rate', () => {
  const tree = createTree({
    root: { overtimeMultiplier: '1.5' },
    leaf: { payRate: '15.00', payUnit: 'hour' },
  });
  expect(getOvertimeMultiplier(tree, 'leaf')).toBe('1.5');
});

test('the overtime multiplier defaults to 1', () => {
  expect(getOvertimeMultiplier(createTree(), 'leaf')).toBe('1');
});

test.each([
  ['12.20', true],
  ['12.21', false],
])('%s an hour is below a minimum wage of 12.21: %s', (rate, expected) => {
  expect(isBelowMinimumWage({ rate, unit: 'hour' }, '12.21')).toBe(expected);
});
