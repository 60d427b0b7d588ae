import { expect, type Locator, type Page } from '@playwright/test';
import type { PurchaseResult, SubscriptionStatus } from '../../src/services/entitlements';
import type { PermissionStatus } from '../../src/services/permission';
import type { SpeechModelStatus } from '../../src/services/speech-recognizer';

/** The panel's radio groups, by label. */
type DevOptions = {
  Online: boolean;
  'Camera permission': PermissionStatus;
  'Microphone permission': PermissionStatus;
  'Notification permission': PermissionStatus;
  'Speech model': SpeechModelStatus;
  Subscription: SubscriptionStatus;
  'Purchase result': PurchaseResult;
  'Ad available': boolean;
  'Privacy options required': boolean;
};

/** Drives the dev panel. Every method except `open` leaves the panel closed. */
export function getDevPanel(page: Page) {
  const panel = page.getByTestId('dev-panel');

  async function open(): Promise<Locator> {
    // A sheet of the app can cover the handle, which a pointer click would then miss.
    await page.getByLabel('Open dev panel').dispatchEvent('click');
    return panel;
  }

  async function pressClosingButton(name: string | RegExp): Promise<void> {
    await panel.getByRole('button', { name }).first().click();
    await expect(panel).toBeHidden();
  }

  const close = () => pressClosingButton('Close dev panel');

  async function runAction(buttonName: string | RegExp): Promise<void> {
    await open();
    await pressClosingButton(buttonName);
  }

  async function submitText(inputLabel: string, text: string, buttonName: string): Promise<void> {
    await open();
    await panel.getByRole('textbox', { name: inputLabel }).fill(text);
    await pressClosingButton(buttonName);
  }

  async function readText(locator: Locator): Promise<string> {
    await open();
    const text = await locator.innerText();
    await close();
    return text;
  }

  return {
    open,
    close,
    loadSampleHousehold: () => runAction('Load sample household'),
    restartApp: () => runAction('Restart app'),
    tapNotification: (text: string | RegExp) => runAction(text),
    scanBarcode: (barcode: string) => submitText('Barcode or QR text', barcode, 'Scan barcode'),
    scanQrCode: (text: string) => submitText('Barcode or QR text', text, 'Scan QR code'),
    setOcrText: (text: string) => submitText('OCR text', text, 'Set OCR text'),
    sendTranscript: (transcript: string) => submitText('Transcript', transcript, 'Send transcript'),
    readTime: () => readText(panel.getByTestId('clock-time')),
    readSharedText: () => readText(panel.getByTestId('shared-text')),
    readNotifications: () => readText(panel.getByRole('region', { name: 'Notifications' })),

    /** `localTime` has the format `YYYY-MM-DD HH:mm`. */
    async setTime(localTime: string): Promise<void> {
      await open();
      await panel.getByRole('textbox', { name: 'Local time' }).fill(localTime);
      await panel.getByRole('button', { name: 'Set time' }).click();
      await close();
    },

    async setOption<Label extends keyof DevOptions>(label: Label, value: DevOptions[Label]): Promise<void> {
      await open();
      const group = panel.getByRole('radiogroup', { name: label });
      await group.getByRole('radio', { name: String(value), exact: true }).click();
      await close();
    },
  };
}
