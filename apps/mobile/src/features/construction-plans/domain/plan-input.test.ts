import { copyPlanToDate, createEmptyInput, linkWeeklyPlan } from './plan-input';

const WEEKLY_PLAN = {
  id: 'weekly',
  status: 'approved',
  startAt: '2027-03-22T00:00:00.000Z',
  endAt: '2027-03-28T23:00:00.000Z',
  content: 'Tamping',
};
const DAILY_PLAN = {
  startAt: '2027-03-27T08:00:00.000Z',
  endAt: '2027-03-27T17:00:00.000Z',
  parentWeeklyId: 'weekly',
  weeklyPlan: WEEKLY_PLAN,
};

test('a copy retains its wall-clock times across a DST change', () => {
  expect(
    copyPlanToDate(DAILY_PLAN, '2027-03-28', 'Europe/London')
  ).toMatchObject({
    startAt: '2027-03-28T07:00:00.000Z',
    endAt: '2027-03-28T16:00:00.000Z',
  });
});

test.each([
  ['2027-03-28', 'weekly'],
  ['2027-03-29', null],
])('a copy to %s has parentWeeklyId %s', (date, expected) => {
  expect(copyPlanToDate(DAILY_PLAN, date, 'Europe/London').parentWeeklyId).toBe(
    expected
  );
});

test('linking a weekly plan retains typed text', () => {
  const input = {
    ...createEmptyInput('2027-03-23', 'UTC'),
    content: 'Welding',
  };
  expect(linkWeeklyPlan(input, WEEKLY_PLAN, 'UTC').content).toBe('Welding');
});

test.each([
  ['2027-03-01', '2027-03-22T08:00:00.000Z'],
  ['2027-04-01', '2027-03-28T07:00:00.000Z'],
])(
  'linking moves a shift on %s to the nearest day of the week',
  (date, expected) => {
    const input = createEmptyInput(date, 'Europe/London');
    expect(linkWeeklyPlan(input, WEEKLY_PLAN, 'Europe/London').startAt).toBe(
      expected
    );
  }
);
