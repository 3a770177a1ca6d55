import { changedFields } from './changedFields';

const opened = { name: 'Awa', phone: '06', sectors: ['bois'], city: 'Lyon', lat: null };
const changes = (typed) => changedFields(opened, { ...opened, ...typed }, ['city', 'lat']);

test('only what differs from the opened form is sent, a cleared field included', () => {
  expect(changes({ sectors: ['bois'] })).toEqual({});
  expect(changes({ phone: null, sectors: [] })).toEqual({ phone: null, sectors: [] });
});

test('fields that go together are sent together', () => {
  expect(changes({ city: 'Bron' })).toEqual({ city: 'Bron', lat: null });
});
