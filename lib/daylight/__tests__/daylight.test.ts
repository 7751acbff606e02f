import * as fc from 'fast-check';

import { getArrivalDaylight } from '../getArrivalDaylight';
import { getLatestStart } from '../getLatestStart';
import { getStartAdvice } from '../getStartAdvice';
import { getSunset } from '../getSunset';

const MS_PER_MINUTE = 60_000;

describe('getSunset', () => {
  // Computed for 60.31 N, 24.52 E with astronomy-engine, which shares no code with suncalc.
  describe.each([
    ['2026-12-21', '15:13:02', '+02:00', '+02:00'],
    ['2027-06-21', '22:53:16', '+03:00', '+03:00'],
    ['2027-03-27', '18:52:59', '+02:00', '+02:00'],
    ['2027-03-28', '19:55:27', '+02:00', '+03:00'],
    ['2027-10-30', '17:30:52', '+03:00', '+03:00'],
    ['2027-10-31', '16:28:11', '+03:00', '+02:00'],
  ])('on %s is at %s', (day, time, morningOffset, eveningOffset) => {
    const expectedMs = Date.parse(`${day}T${time}${eveningOffset}`);

    it.each([`00:01${morningOffset}`, `12:00${eveningOffset}`, `23:59${eveningOffset}`])(
      'asked at %s',
      (now) => {
        const sunsetMs = getSunset(new Date(`${day}T${now}`)).getTime();
        expect(Math.abs(sunsetMs - expectedMs)).toBeLessThan(MS_PER_MINUTE);
      },
    );
  });
});

describe('getLatestStart', () => {
  it('leaves twice the moving time before sunset, and under 5 minutes more', () => {
    const dates = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2030-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, fc.integer({ min: 0, max: 600 }), (date, movingMinutes) => {
        const marginMs = getSunset(date).getTime() - getLatestStart(movingMinutes, date).getTime();
        const spareMinutes = marginMs / MS_PER_MINUTE - 2 * movingMinutes;
        return spareMinutes >= 0 && spareMinutes < 5;
      }),
      { seed: 1 },
    );
  });
});

describe('getStartAdvice', () => {
  it.each([
    ['2026-12-21T10:00+02:00', 60, 'today', '2026-12-21T13:10+02:00'],
    ['2026-12-21T13:11+02:00', 60, 'tomorrow', '2026-12-22T13:10+02:00'],
    ['2026-12-21T08:00+02:00', 180, 'too_long', '2026-12-21T09:10+02:00'],
    ['2027-10-30T23:30+03:00', 60, 'tomorrow', '2027-10-31T14:25+02:00'],
  ])('at %s, for %d minutes, is %s', (now, movingMinutes, status, latestStart) => {
    expect(getStartAdvice(movingMinutes, new Date(now))).toMatchObject({
      status,
      latestStart: new Date(latestStart),
    });
  });
});

describe('getArrivalDaylight on 21 December', () => {
  it.each([
    ['00:30', 'sun_not_risen'],
    ['08:00', 'sun_not_risen'],
    ['12:30', 'before_sunset'],
    ['13:00', 'near_sunset'],
    ['14:00', 'after_sunset_with_breaks'],
    ['14:30', 'after_sunset'],
    ['15:30', 'sun_has_set'],
  ])('rates an hour of walking from %s as %s', (time, expectedStatus) => {
    expect(getArrivalDaylight(60, new Date(`2026-12-21T${time}+02:00`)).status).toBe(
      expectedStatus,
    );
  });

  it('gives the arrival without breaks', () => {
    const { arrival } = getArrivalDaylight(35, new Date('2026-12-21T09:40+02:00'));
    expect(arrival).toEqual(new Date('2026-12-21T10:15+02:00'));
  });
});
