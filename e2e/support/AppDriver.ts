import type { FileChooser, Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from './environment';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the app as a user does. Screens lower in the navigation stack are ignored. */
export class AppDriver {
  tapCount = 0;

  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  /** Starts or restarts the app at `path`; stored data is kept. */
  async openRoute(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    // A sheet is last in the document, so it takes precedence over the screen beneath it.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.tapLocator(this.getControl(name, role));
  }

  async tapLocator(locator: Locator): Promise<void> {
    this.tapCount++;
    await locator.click();
  }

  async openTab(tab: 'study' | 'tools' | 'mistakes' | 'me'): Promise<void> {
    await this.tapControl(new RegExp(`^${this.t(`common.tabs.${tab}`)}`), 'tab');
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  /** Taps the button that opens a system picker, and picks `files` in it. */
  async pickFiles(
    buttonName: string | RegExp,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControl(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Makes the server unreachable, as airplane mode does. The app's own assets still load. */
  async setOffline(isOffline: boolean): Promise<void> {
    if (isOffline)
      await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(`${API_URL}/**`);
  }
}
