import fc from 'fast-check';
import { readTip, requestDeletion, switchDriver } from './account-steps';
import { DISPATCH_STEPS } from './dispatch-steps';
import { defineDriverStep } from './driver-step';
import { FAULT_KINDS, injectFault } from './fault-steps';
import { advanceJob } from './job-steps';
import { DRIVER_COUNTS_BY_PHONE, type StepInput } from './simulation-state';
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
  /** The relative frequency. */
  weight: number;
  run(input: StepInput): unknown;
}

const DEFAULT_FAULT_WEIGHT = 3;
const FAULT_WEIGHTS: Record<string, number> = {
  appKill: 14,
  writeFailure: 7,
  droppedResponse: 6,
  offline: 5,
  serverRestart: 1,
  accountDisabled: 1,
  refreshTokenExpiry: 1,
};

const STEP_DEFINITIONS: StepDefinition[] = [
  {
    name: 'startOrEndShift',
    weight: 30,
    run: defineDriverStep(startOrEndShift),
  },
  { name: 'advanceJob', weight: 26, run: defineDriverStep(advanceJob) },
  { name: 'reportDamage', weight: 16, run: defineDriverStep(reportDamage) },
  { name: 'updateMileage', weight: 8, run: defineDriverStep(updateMileage) },
  { name: 'readTip', weight: 6, run: defineDriverStep(readTip) },
  {
    name: 'requestDeletion',
    weight: 3,
    run: defineDriverStep(requestDeletion),
  },
  { name: 'switchDriver', weight: 14, run: switchDriver },
  ...Object.entries(DISPATCH_STEPS).map(([name, run]) => ({
    name,
    weight: 2,
    run,
  })),
  ...FAULT_KINDS.map(name => ({
    name,
    weight: FAULT_WEIGHTS[name] ?? DEFAULT_FAULT_WEIGHT,
    run: (input: StepInput) => injectFault(name, input),
  })),
];

const choiceArbitrary = fc.nat(100_000);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.oneof(
    ...STEP_DEFINITIONS.map(({ name, weight }) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phoneIndex: fc.nat(DRIVER_COUNTS_BY_PHONE.length - 1),
  choices: fc.tuple(choiceArbitrary, choiceArbitrary, choiceArbitrary),
  pauseMs: fc.constantFrom(100, 100, 1_000, 3_000, 6_000, 35_000),
});

/** A scenario depends on `seed` and on its index only, not on `count`. */
export function generateScenarios(seed: number, count: number): Scenario[] {
  return fc.sample(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 34, size: 'max' }),
    {
      seed,
      numRuns: count,
      unbiased: true,
    },
  );
}

export function getStepDefinition(name: string): StepDefinition {
  return STEP_DEFINITIONS.find(definition => definition.name === name)!;
}
