import { computeClockSkewMs } from '../clockSkew';

test.each([
  { name: 'a slow response adds no skew', serverTimeMs: 1100, expectedSkewMs: 0 },
  { name: 'a fast clock has positive skew', serverTimeMs: 400, expectedSkewMs: 600 },
  { name: 'a slow clock has negative skew', serverTimeMs: 9700, expectedSkewMs: -700 },
])('$name', ({ serverTimeMs, expectedSkewMs }) => {
  expect(computeClockSkewMs(serverTimeMs, 1000, 9000)).toBe(expectedSkewMs);
});
