import fc from 'fast-check';
import { readTip, requestDeletion, switchDriver } from './account-steps';
import { DISPATCH_STEPS } from './dispatch-steps';
import { defineDriverStep } from './driver-step';
import { FAULT_KINDS, injectFault, type FaultKind } from './fault-steps';
import { advanceJob } from './job-steps';
import type { StepInput } from './simulation-state';
import { reportDamage, startOrEndShift, updateMileage } from './vehicle-steps';

export interface Step {
  name: string;
  phoneIndex: number;
  choices: StepInput['choices'];
  /** The virtual time that passes after the step. */
  pauseMs: number;
}

export type Scenario = Step[];

interface StepDefinition {
  name: string;
  /** The relative frequency within its list. */
  weight: number;
  run(input: StepInput): unknown;
}

const WORK_STEPS: StepDefinition[] = [
  {
    name: 'startOrEndShift',
    weight: 30,
    run: defineDriverStep(startOrEndShift),
  },
  { name: 'advanceJob', weight: 26, run: defineDriverStep(advanceJob) },
  { name: 'reportDamage', weight: 16, run: defineDriverStep(reportDamage) },
  { name: 'updateMileage', weight: 8, run: defineDriverStep(updateMileage) },
  { name: 'readTip', weight: 8, run: defineDriverStep(readTip) },
  {
    name: 'requestDeletion',
    weight: 4,
    run: defineDriverStep(requestDeletion),
  },
  { name: 'switchDriver', weight: 14, run: switchDriver },
  ...Object.entries(DISPATCH_STEPS).map(([name, run]) => ({
    name,
    weight: 2,
    run,
  })),
];

const DEFAULT_FAULT_WEIGHT = 3;
const FAULT_WEIGHTS: Partial<Record<FaultKind, number>> = {
  appKill: 16,
  writeFailure: 12,
  offline: 10,
  droppedResponse: 6,
  appUpdate: 6,
  serverRestart: 2,
  accountDisabled: 2,
  refreshTokenExpiry: 1,
};

const FAULT_STEPS: StepDefinition[] = FAULT_KINDS.map(name => ({
  name,
  weight: FAULT_WEIGHTS[name] ?? DEFAULT_FAULT_WEIGHT,
  run: input => injectFault(name, input),
}));

function createNameArbitrary(
  definitions: StepDefinition[],
): fc.Arbitrary<string> {
  return fc.oneof(
    ...definitions.map(({ name, weight }) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  );
}

function createStepArbitrary(faultNames: string[]): fc.Arbitrary<Step> {
  const choiceArbitrary = fc.nat(100_000);
  return fc.record({
    name: fc.oneof(
      { arbitrary: createNameArbitrary(WORK_STEPS), weight: 11 },
      { arbitrary: fc.constantFrom(...faultNames), weight: 9 },
    ),
    // Most steps are on the shared phone, so that its faults overlap.
    phoneIndex: fc.constantFrom(0, 0, 0, 1),
    choices: fc.tuple(choiceArbitrary, choiceArbitrary, choiceArbitrary),
    pauseMs: fc.constantFrom(100, 100, 100, 1_000, 3_000, 6_000, 35_000),
  });
}

// Swarm testing: a few fault kinds that recur in a scenario coincide more often than all kinds would.
const scenarioArbitrary = fc
  .array(createNameArbitrary(FAULT_STEPS), { minLength: 2, maxLength: 6 })
  .chain(faultNames =>
    fc.array(createStepArbitrary(faultNames), { minLength: 8, maxLength: 24 }),
  );

/** A scenario depends on `seed` and on its index only, not on `count`. */
export function generateScenarios(seed: number, count: number): Scenario[] {
  return fc.sample(scenarioArbitrary, { seed, numRuns: count, unbiased: true });
}

export function getStepDefinition(name: string): StepDefinition {
  return [...WORK_STEPS, ...FAULT_STEPS].find(
    definition => definition.name === name,
  )!;
}
