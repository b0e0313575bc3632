import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

function createChange(timestampField: string) {
  return { changeId: randomUUID(), [timestampField]: new Date().toISOString() };
}

test('shows an incident live, with its position and photos', async ({
  devPage,
  fleet,
}) => {
  const driver = await fleet.createDriverClient();
  const card = devPage.getDeskCard('Scratch or dent');

  const incident = await driver.reportIncident(fleet.vehicle, {
    locationStatus: 'captured',
    lat: 53.5,
    lng: 10,
    accuracyM: 8,
  });
  await expect(card).toContainText('53.50000, 10.00000 · within 8 m');
  await expect(card).toContainText('To come');

  await driver.uploadIncidentPhotos(incident, fleet.vehicle);
  await expect(card.getByRole('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('acknowledges an incident', async ({ devPage, fleet }) => {
  const driver = await fleet.createDriverClient();
  const { id } = await driver.reportIncident(fleet.vehicle);

  await devPage.desk.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(devPage.desk).toContainText('Acknowledged');
  expect(await fleet.dispatch.get(`/incidents/${id}`)).toMatchObject({
    state: 'acknowledged',
  });
});

test("opens an incident's report", async ({ devPage, fleet, context }) => {
  const driver = await fleet.createDriverClient();
  await driver.reportIncident(fleet.vehicle, { description: 'Hit a bollard' });

  const reportPage = context.waitForEvent('page');
  await devPage.desk.getByRole('link', { name: 'Open report' }).click();

  await expect((await reportPage).getByText('Hit a bollard')).toBeVisible();
});

test('closes a forgotten shift', async ({ devPage, fleet }) => {
  const driver = await fleet.createDriverClient();
  const { id } = await driver.startShift(fleet.vehicle);

  await devPage.desk.getByRole('button', { name: 'Close shift' }).click();

  await expect(devPage.desk).toContainText('Closed by dispatch');
  expect(await fleet.dispatch.get(`/shifts/${id}`)).toMatchObject({
    state: 'closed',
  });
});

test('resolves a shift in the review queue', async ({ devPage, fleet }) => {
  const driver = await fleet.createDriverClient();
  const unassignedVehicle = await fleet.addVehicle({ plate: 'HH-NL 421' });
  await expect(driver.startShift(unassignedVehicle)).rejects.toThrow('409');
  await devPage.openDeskTab('Review');
  await expect(devPage.getDeskCard('HH-NL 421')).toContainText('not assigned');

  await devPage.desk.getByRole('button', { name: 'Resolve' }).click();

  await expect(devPage.desk).toContainText('Nothing to review');
});

test('assigns a job', async ({ devPage, fleet }) => {
  await devPage.openDeskTab('Jobs');

  await devPage.desk.getByLabel('Reference').fill('NL-1');
  await devPage.desk.getByRole('button', { name: 'Assign job' }).click();

  await expect(devPage.getDeskCard('NL-1')).toContainText('0 of 3 stops done');
  expect(await fleet.dispatch.list('/jobs')).toMatchObject([
    { driverId: fleet.driver.id },
  ]);
});

test('cancels a job', async ({ devPage, fleet }) => {
  const job = await fleet.addJob(fleet.driver.id);
  await devPage.openDeskTab('Jobs');

  await devPage.desk.getByRole('button', { name: 'Cancel job' }).click();

  await expect(devPage.getDeskCard(job.reference)).toContainText('Cancelled');
});

test("shows a delivered stop's signature only as an image", async ({
  devPage,
  fleet,
}) => {
  const job = await fleet.addJob(fleet.driver.id);
  const { api } = await fleet.createDriverClient();
  const changeStatus = (path: string, fields: object) =>
    api.patch(path, { ...createChange('statusAt'), ...fields });
  const signature = {
    id: randomUUID(),
    kind: 'signature',
    capturedAt: new Date().toISOString(),
    signatureSvg:
      '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="100"><path d="M 9,80 C 80,0 150,99 290,20" stroke="black" fill="none"/></svg>',
  };
  await devPage.openDeskTab('Jobs');

  await changeStatus(`/jobs/${job.id}`, { status: 'in_progress' });
  await changeStatus(`/stops/${job.stops[0]!.id}`, { status: 'arrived' });
  await changeStatus(`/stops/${job.stops[0]!.id}`, {
    status: 'delivered',
    proofs: [signature],
  });

  const card = devPage.getDeskCard(job.reference);
  await expect(card).toContainText('1 of 3 stops done');
  await expect(card.getByAltText('Signature')).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  await expect(card.locator('svg')).toHaveCount(0);
});

test('sends a tip and shows when it was read', async ({ devPage, fleet }) => {
  await devPage.openDeskTab('Tips');
  await devPage.desk.getByRole('button', { name: 'Send tip' }).click();
  await expect(devPage.desk).toContainText('Unread');

  const [tip] = await fleet.dispatch.list<{ id: string }>('/tips');
  const { api } = await fleet.createDriverClient();
  await api.post(`/tips/${tip!.id}/ack`, createChange('acknowledgedAt'));

  await expect(devPage.desk.getByText(/^Read .*\d\d:\d\d$/)).toBeVisible();
});

test('keeps a refused tip in its form', async ({ devPage }) => {
  await devPage.openDeskTab('Tips');
  const textField = devPage.desk.getByRole('textbox', { name: 'Text' });

  await devPage.desk.getByLabel('Title').fill(' ');
  await textField.fill('Mind the ramp');
  await devPage.desk.getByRole('button', { name: 'Send tip' }).click();

  await expect(devPage.desk.getByRole('alert')).toContainText('title');
  await expect(textField).toHaveValue('Mind the ramp');
});

test('shows a deletion request', async ({ devPage, fleet }) => {
  const { api } = await fleet.createDriverClient();
  await devPage.openDeskTab('Drivers');

  await api.post('/me/deletion-request', createChange('requestedAt'));

  await expect(devPage.getDeskCard(fleet.driver.displayName)).toContainText(
    'Requested data deletion',
  );
});
