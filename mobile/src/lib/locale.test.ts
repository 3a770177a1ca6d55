import { formatFor } from '@shared/format';
import { native } from '../../test/support/native';
import { deviceTimeZone } from './locale';

test.each([
  ['Europe/Paris', '06:00'],
  ['Indian/Reunion', '09:00'],
  ['GMT+01:00', '06:00'],
  [null, '06:00'],
])('on a phone whose zone is %s, a shift starts at %s', (timeZone, time) => {
  native.ExpoLocalization.getCalendars.mockReturnValue([{ timeZone }]);
  expect(formatFor('en', deviceTimeZone()).time('2027-01-04T05:00:00.000Z')).toBe(time);
});
