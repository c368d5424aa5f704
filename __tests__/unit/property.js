import fc from 'fast-check';

const SEED = 20270106;

/** Checks a property on the same inputs in every run. */
export const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: SEED, numRuns: 300});

export const holdsAsync = (...parts) =>
  fc.assert(fc.asyncProperty(...parts), {seed: SEED, numRuns: 60});

/** Numbers spread evenly, where `fc.double` would crowd around zero. */
export const between = (min, max) =>
  fc.integer({min: min * 1000, max: max * 1000}).map((n) => n / 1000);

export const anyPoint = fc.record({
  x: between(-500, 500),
  y: between(-500, 500),
});

export const anySize = fc.record({
  width: fc.integer({min: 320, max: 2000}),
  height: fc.integer({min: 320, max: 2000}),
});

export const listOf = (entry, maxLength, minLength = 0) =>
  fc.array(entry, {minLength, maxLength, size: 'max'});

/** The calls that a trace makes, as `[name, ...numbers]`. */
export function callsOf(trace) {
  const calls = [];
  trace(
    new Proxy(
      {},
      {
        get:
          (_, name) =>
          (...numbers) =>
            calls.push([name, ...numbers]),
      },
    ),
  );
  return calls;
}
