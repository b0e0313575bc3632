import { expect, type Frame, type Locator } from '@playwright/test';
import type { LoginRequest, PushMessage, Vehicle } from '@vanround/contract';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type {
  SceneQuality,
  SceneSubject,
} from '../../../dev/browser/camera/camera-source';
import type { Settings } from '../../../dev/browser/simulator/settings.store';
import type { DeviceCall } from '../../../dev/browser/simulator/simulator-api';
import type { PermissionName, Position } from '../../../src/core/devices';

/** Drives the phone page, whether it fills the tab or sits in the dev page's frame. */
export class Phone {
  constructor(readonly screen: Frame) {}

  async waitForLaunch() {
    await this.screen.waitForFunction(() => 'simulator' in window);
  }

  /** Kills and relaunches the app. Stored data and switches stay; captures are lost. */
  async restartApp() {
    await this.screen.goto(new URL('/phone.html', this.screen.url()).href);
    await this.waitForLaunch();
  }

  returnToForeground() {
    return this.screen.evaluate(() => window.simulator.returnToForeground());
  }

  /** A string must match the whole text. Screens lower in the stack are ignored. */
  getText(text: string | RegExp): Locator {
    return this.screen
      .getByText(text, { exact: true })
      .and(this.screen.locator(':not([aria-hidden="true"] *, [inert] *)'))
      .filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp): Locator {
    return this.screen.getByRole('textbox', { name: label, exact: true });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  async submitCredentials({ username, password }: LoginRequest) {
    await this.getField('Username').fill(username);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
  }

  /** Signs in and waits for Home. */
  async signIn(login: LoginRequest) {
    await this.submitCredentials(login);
    await expect(this.getText(/^(Off shift|On shift since)/)).toBeVisible();
  }

  /** Without `subject`, every camera gets what it asks for, codes included. */
  showScene(sceneQuality: SceneQuality, subject?: SceneSubject) {
    return this.updateSettings({
      sceneQuality,
      cameraSource: subject
        ? { kind: 'scene', subject }
        : { kind: 'automatic' },
    });
  }

  /** The photo camera ignores a label and sees the fitting scene. */
  showLabel({ plate, qrCode }: Pick<Vehicle, 'plate' | 'qrCode'>) {
    return this.updateSettings({
      cameraSource: { kind: 'label', plate, qrCode },
    });
  }

  showBarcode(value: string) {
    return this.updateSettings({ cameraSource: { kind: 'barcode', value } });
  }

  async showFile(filePath: string) {
    await this.screen.evaluate(
      async ({ name, base64Content }) => {
        const response = await fetch(`data:;base64,${base64Content}`);
        await window.simulator.showFile(
          new File([await response.blob()], name),
        );
      },
      {
        name: path.basename(filePath),
        base64Content: await readFile(filePath, 'base64'),
      },
    );
  }

  breakCamera() {
    return this.updateSettings({ cameraSource: { kind: 'broken' } });
  }

  /** The element has `data-torch="true"` while the torch is on. */
  getCameraPreview(): Locator {
    return this.screen.locator('[data-torch]:visible');
  }

  setAirplaneMode(isAirplaneModeOn: boolean) {
    return this.updateSettings({ isAirplaneModeOn });
  }

  setStorageFull(isStorageFull: boolean) {
    return this.updateSettings({ isStorageFull });
  }

  /** With null, the GPS never answers. */
  setPosition(position: Position | null) {
    return this.updateSettings({ position });
  }

  async setPermission(name: PermissionName, isGranted: boolean) {
    await this.screen.evaluate(
      args => window.simulator.setPermission(...args),
      [name, isGranted] as const,
    );
    await this.screen.waitForFunction(
      () => document.visibilityState === 'visible',
    );
  }

  async drawSignature() {
    const pad = this.screen.locator('.signature-pad:visible');
    const { mouse } = this.screen.page();
    await pad.hover();
    const { x, y, width, height } = (await pad.boundingBox())!;
    const stepCount = 24;
    await mouse.move(x + width * 0.15, y + height / 2);
    await mouse.down();
    for (let step = 1; step <= stepCount; step++) {
      await mouse.move(
        x + width * (0.15 + (0.7 * step) / stepCount),
        y + height * (0.5 + 0.2 * Math.sin(step)),
      );
    }
    await mouse.up();
  }

  /** Clicking it opens the push message. */
  getNotification(): Locator {
    return this.screen.locator('.notification-content');
  }

  /** Shows a notification that the server did not send. */
  showNotification(message: PushMessage) {
    return this.screen.evaluate(
      value => window.simulator.showNotification(value),
      message,
    );
  }

  readStorage(): Promise<Record<string, string | null>> {
    return this.screen.evaluate(async () => {
      const { storage } = window.simulator.devices;
      return storage.getMany(await storage.getAllKeys());
    });
  }

  writeStorage(entries: Record<string, string>) {
    return this.screen.evaluate(
      value => window.simulator.devices.storage.setMany(value),
      entries,
    );
  }

  listFilePaths(): Promise<string[]> {
    return this.screen.evaluate(() => window.simulator.listFilePaths());
  }

  deleteFile(relativePath: string) {
    return this.screen.evaluate(
      value => window.simulator.devices.files.deleteFile(value),
      relativePath,
    );
  }

  getDeviceCalls(): Promise<DeviceCall[]> {
    return this.screen.evaluate(() => window.simulator.deviceCalls);
  }

  private updateSettings(changes: Partial<Settings>) {
    return this.screen.evaluate(
      value => window.simulator.updateSettings(value),
      changes,
    );
  }
}
