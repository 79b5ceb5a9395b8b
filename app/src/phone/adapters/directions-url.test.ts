import { directionsUrl } from './directions-url.ts';

const cafe = { name: 'Harbor Café', address: '1st & Pike', lat: 47.6, lng: -122.3 };

test.each([
  ['ios', 'https://maps.apple.com/?daddr=47.6%2C-122.3'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=47.6%2C-122.3'],
])('directions on %s lead to the pin', (platform, url) => {
  expect(directionsUrl(cafe, platform)).toBe(url);
});

test('directions to a location with no pin lead to its address', () => {
  const url = directionsUrl({ ...cafe, lat: null, lng: null }, 'ios');

  expect(url).toBe('https://maps.apple.com/?daddr=1st%20%26%20Pike');
});
