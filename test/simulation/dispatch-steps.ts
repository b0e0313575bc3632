import { requireSuccess, type ApiResponse } from '../server';
import { pickOption, type StepInput } from './simulation-state';

/** The server answers 409 if the job is already completed or cancelled. */
async function withdrawJob(
  { simulation, choices }: StepInput,
  sendRequest: (jobPath: string) => Promise<ApiResponse>,
): Promise<void> {
  const jobId = pickOption(simulation.jobIds, choices[1]);
  const response = sendRequest(`/dispatch/jobs/${jobId}`);
  if ((await response).status !== 409) {
    await requireSuccess(response);
    simulation.withdrawnJobIds.add(jobId);
  }
}

export const DISPATCH_STEPS = {
  assignJob: ({ simulation, phone }) =>
    simulation.createJob(phone.drivers[0]!.id),

  sendTip: ({ simulation, phone }) =>
    simulation.fleet.sendTip(phone.drivers[0]!.id),

  cancelJob: input =>
    withdrawJob(input, jobPath =>
      input.simulation.fleet.api.post(`${jobPath}/cancel`),
    ),

  reassignJob(input) {
    const { fleet, drivers } = input.simulation;
    const driverId = pickOption(drivers, input.choices[0]).id;
    return withdrawJob(input, jobPath =>
      fleet.api.patch(jobPath, { driverId }),
    );
  },

  restrictVehicles: ({ simulation: { fleet, vehicles }, phone, choices }) =>
    fleet.assignVehicles(phone.drivers[0]!.id, [
      pickOption(vehicles, choices[0]).id,
    ]),

  changeVehicleStatus({ simulation: { fleet, vehicles }, choices }) {
    const { id } = pickOption(vehicles, choices[0]);
    const status = pickOption(['available', 'out_of_service'], choices[1]);
    return requireSuccess(
      fleet.api.patch(`/dispatch/vehicles/${id}`, { status }),
    );
  },

  async closeShift({ simulation: { fleet } }) {
    const { items } = await requireSuccess(
      fleet.api.get('/dispatch/shifts?state=active&limit=1'),
    );
    for (const { id } of items) {
      await requireSuccess(fleet.api.post(`/dispatch/shifts/${id}/close`, {}));
    }
  },
} satisfies Record<string, (input: StepInput) => Promise<unknown>>;
