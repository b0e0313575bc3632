import { expect } from 'vitest';
import { test } from '../sync/support/fixtures';
import { runScenario } from './run-scenario';
import { generateScenarios } from './scenario';

// `npm run bench -- faults --seed 1 --skip N --runs 1` repeats scenario N.
const SCENARIOS = generateScenarios(1, 20).map((steps, index) => ({
  steps,
  index,
}));

test.for(SCENARIOS)(
  'random scenario $index delivers every confirmed record once',
  async ({ steps }, { server }) => {
    const { violations } = await runScenario(server, steps);
    expect(violations).toEqual({
      lost: [],
      duplicated: [],
      misattributed: [],
      stuck: [],
    });
  },
);

test('a seed always yields the same scenarios, however many are generated', () => {
  expect(generateScenarios(7, 30).slice(0, 3)).toEqual(generateScenarios(7, 3));
});
