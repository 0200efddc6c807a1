import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from 'domain/meeting';
import { getTranslator } from 'i18n/config';

/** A Wednesday, in the time zone that automated runs give the browser. */
const START_TIME = new Date('2027-01-13T10:00:00+09:00');

const LONGEST_ANIMATION_MS = 600;
const MICROPHONE_TIMEOUT_MS = 15_000;

/** Operates the preview as a user does: the app by role and label, and the fakes by the panel. */
export class PreviewDriver {
  readonly page: Page;
  readonly language: Language;
  readonly t: TFunction;
  /** Errors and warnings from the browser's console. */
  readonly consoleProblems: string[] = [];
  private readonly app: Locator;

  constructor(page: Page, language: Language) {
    this.page = page;
    this.language = language;
    this.t = getTranslator(language);
    this.app = page.locator('#phone, body > div');
    page.on('pageerror', error => this.consoleProblems.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error' || message.type() === 'warning') {
        this.consoleProblems.push(message.text());
      }
    });
  }

  async openPreview(url: string): Promise<void> {
    await this.page.clock.install({ time: START_TIME });
    await this.page.goto(url);
    await this.selectOption('Script', 'none');
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(LONGEST_ANIMATION_MS);
  }

  /** A string matches the whole label. */
  getControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'checkbox' | 'switch' | 'textbox' = 'button',
  ): Locator {
    return this.app.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A sheet comes last in the page, so its control wins over one of the same name behind it. */
  async pressControl(...query: Parameters<PreviewDriver['getControl']>): Promise<void> {
    await this.getControl(...query)
      .last()
      .click();
  }

  async pressText(text: string): Promise<void> {
    await this.getText(text).last().click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  async setSwitch(label: string, isOn: boolean): Promise<void> {
    await this.operatePanel(panel => panel.getByLabel(label).setChecked(isOn));
  }

  async selectOption(label: string, value: string): Promise<void> {
    await this.operatePanel(panel => panel.getByLabel(label).selectOption(value));
  }

  async pressPanelButton(name: string): Promise<void> {
    await this.operatePanel(panel => panel.getByRole('button', { name }).click());
  }

  async speakTexts(texts: string[]): Promise<void> {
    await this.operatePanel(async panel => {
      for (const text of texts) {
        await panel.getByLabel('Utterance').fill(text);
        // The field keeps its text while the recognizer is between two sessions.
        await expect(async () => {
          await panel.getByLabel('Utterance').press('Enter');
          expect(await panel.getByLabel('Utterance').inputValue()).toBe('');
        }).toPass({ timeout: MICROPHONE_TIMEOUT_MS });
      }
    });
  }

  /** Starts the first meeting from the empty list. */
  async startFirstMeeting(title: string, participants: string[]): Promise<void> {
    await this.pressControl(this.t('meetings.startMeeting'));
    await this.fillField(this.t('meetings.form.title'), title);
    await this.fillField(this.t('meetings.form.participants'), participants.join(', '));
    await this.pressControl(this.t('meetings.form.start'));
    await this.pressControl(this.t('meetings.intro.continue'));
    await this.getControl(this.t('live.pause')).waitFor();
  }

  async endMeeting(): Promise<void> {
    await this.pressControl(this.t('live.endMeeting'));
    await this.getText(this.t('live.endCheck.title')).waitFor();
    await this.pressControl(this.t('live.endMeeting'));
    await this.getControl(this.t('wrapUp.viewTranscript')).waitFor();
  }

  /** At a phone's width the panel is behind a toggle. */
  private async operatePanel(action: (panel: Locator) => Promise<unknown>): Promise<void> {
    const panel = this.page.locator('#panel');
    await panel.getByText('Dev panel').click();
    await action(panel);
    await panel.getByText('Dev panel').click();
  }
}
