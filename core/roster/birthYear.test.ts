import { birthYearReader } from './birthYear';

const read = (value, ...others) => birthYearReader([value, ...others])(value);

test.each([
  '2016',
  '2016.0',
  '2,016',
  '16',
  '’16',
  '2016-04-23',
  '2016-04',
  '04/2016',
  '23.04.2016',
  '4/23/16',
  '11/12/16',
  '04-23-16',
  '23-Apr-16',
  'April 23rd, 16',
  '23 de abril de 2016',
  '2016年4月23日',
  '20160423',
  '04232016',
  '20122016',
  '42370',
  '42735.75',
  '2016-04-23T00:00:00.000Z',
  '2016-04-23 00:00:00+02:00',
  '4/23/16 12:00 AM',
  '4/23/2016 (age 10)',
  'Sat Apr 23 2016 00:00:00 GMT-0700 (Pacific Daylight Time)',
])('%s is in 2016', (value) => {
  expect(read(value)).toEqual({ year: 2016 });
});

test('serial numbers change year at the right day', () => {
  expect([read('42369'), read('42736')]).toEqual([{ year: 2015 }, { year: 2017 }]);
});

test('a two-digit year can be in the 1990s', () => {
  expect(read('4/23/98')).toEqual({ year: 1998 });
});

test.each(['4/23', 'Apr-16', '23-Apr', '2015/2016', '2011-12', 'U10', '9', '10 years', '216'])(
  '%s has no clear year',
  (value) => {
    expect(read(value).reason).toContain(`“${value}” has no clear year`);
  },
);

test('the rest of the column settles where a two-digit year is', () => {
  expect(read('16-04-15').reason).toMatch(/“16-04-15” could be in 2016 or 2015.*four digits/);
  expect(read('16-04-15', '04-23-15')).toEqual({ year: 2015 });
  expect(read('16-04-15', '15-13-14', '5-4-15')).toEqual({ year: 2015 });
});

test('a column with the year first is read so', () => {
  jest.useFakeTimers({ now: new Date('2027-01-06') });
  expect(read('16/04/15', '15/03/30')).toEqual({ year: 2016 });
  jest.useRealTimers();
});
