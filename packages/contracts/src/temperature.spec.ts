import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clampTarget, getTargetRange, stepTarget, toDisplayTemperature } from './temperature';

const PROPERTY_OPTIONS = { seed: 21, numRuns: 2000 };
const fullRange = { minTargetC: 10, maxTargetC: 32, targetStepC: 0.5 };

const stepArbitrary = fc.record({
  targetC: fc.integer({ min: 0, max: 4000 }).map((hundredths) => hundredths / 100),
  direction: fc.constantFrom(1, -1),
  unit: fc.constantFrom('C', 'F'),
  range: fc.record({
    minTargetC: fc.integer({ min: 10, max: 18 }),
    maxTargetC: fc.integer({ min: 24, max: 32 }),
    targetStepC: fc.constantFrom(0.5, 1),
  }),
});

function assertForEveryStep(checkStep) {
  const property = fc.property(stepArbitrary, (step) => {
    const nextC = stepTarget(step.targetC, step.direction, step.unit, step.range);
    fc.pre(nextC !== null);
    checkStep(step, nextC);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('toDisplayTemperature', () => {
  it.each([
    [10, 'F', 50],
    [21, 'F', 70],
    [32, 'F', 90],
    [21.3, 'C', 21.5],
    [-0.1, 'C', 0],
  ])('shows %f °C in %s as %f', (celsius, unit, expectedValue) => {
    expect(toDisplayTemperature(celsius, unit)).toBe(expectedValue);
  });

  it('returns every whole °F value after it is stored as a target', () => {
    const property = fc.property(fc.integer({ min: 50, max: 90 }), (fahrenheit) => {
      const storedC = clampTarget(((fahrenheit - 32) * 5) / 9, fullRange);

      expect(toDisplayTemperature(storedC, 'F')).toBe(fahrenheit);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('stepTarget', () => {
  it('returns a value that the device can hold', () => {
    assertForEveryStep(({ range }, nextC) => expect(clampTarget(nextC, range)).toBe(nextC));
  });

  it('moves the displayed value in the requested direction', () => {
    assertForEveryStep(({ targetC, direction, unit }, nextC) => {
      expect(
        Math.sign(toDisplayTemperature(nextC, unit) - toDisplayTemperature(targetC, unit)),
      ).toBe(direction);
    });
  });

  it('visits every value from 50 to 90 °F', () => {
    const displayedValues = [];

    for (let targetC = 10; targetC !== null; targetC = stepTarget(targetC, 1, 'F', fullRange)) {
      displayedValues.push(toDisplayTemperature(targetC, 'F'));
    }

    expect(displayedValues).toEqual(Array.from({ length: 41 }, (_, index) => 50 + index));
  });

  it('returns null at the end of the range', () => {
    expect(stepTarget(10, -1, 'C', fullRange)).toBeNull();
  });
});

describe('getTargetRange', () => {
  it('widens the range when the thermostat leaves Auto', () => {
    const state = {
      mode: 'auto',
      minTargetC: 11.5,
      maxTargetC: 30.5,
      targetStepC: 0.5,
      autoRangeInsetC: 1.5,
    };

    expect(getTargetRange(state, 'heat')).toEqual(fullRange);
  });
});
