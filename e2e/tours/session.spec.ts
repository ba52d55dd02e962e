import type { Page } from '@playwright/test';
import { button, expect } from '../support/app';
import { smallHome } from '../support/seeds';
import { enterSession, kitchenOf, LONG_STEPS, saved, settled, withFocusMode } from '../support/session';
import { tour } from '../support/tour';

const step = (page: Page, at: number) => page.getByRole('checkbox').nth(at);

async function press(page: Page, name: string) {
  const dialog = page.getByRole('dialog');
  await ((await dialog.count()) > 0 ? dialog : page)
    .getByRole('button', { name, exact: true })
    .first()
    .click();
  await settled(page);
}

tour('Focus Mode', async ({ open, t, language, look }) => {
  const page = await open({ seed: (device) => smallHome(device, language), prepare: withFocusMode });
  await press(page, t('session.choose.open'));
  await expect(button(page, t('session.choose.justOne'))).toBeVisible();
  await look(page, 'session-choose');
  await enterSession(page, `${t('session.start')} ·`, t('reminder.confirm'));
  await look(page, 'focus-opening');
  await step(page, 0).click();
  await press(page, t('session.done'));
  await look(page, 'focus-next-task');
  for (const at of [0, 1, 2]) await step(page, at).click();
  await look(page, 'focus');

  await press(page, t('session.done'));
  await look(page, 'focus-done-prompt');
  await press(page, t('session.prompt.back'));
  await press(page, t('session.skip'));
  await look(page, 'focus-skip-prompt');
  await press(page, t('session.prompt.anyway.skip'));
  await look(page, 'focus-clash');

  await press(page, t('common.close'));
  await expect(button(page, t('session.paused.resume'))).toBeVisible();
  await look(page, 'session-paused');
  await enterSession(page, t('session.paused.resume'), t('reminder.confirm'));
  await press(page, t('session.skip'));
  await look(page, 'focus-skipped');
  await press(page, t('session.offer.accept'));
  await press(page, t('session.done'));
  await press(page, t('session.prompt.anyway.done'));
  await press(page, t('session.finish'));
  await saved(page);
  await look(page, 'session-ending');
  await page.reload();
  await expect(page.getByRole('heading', { name: t('session.none.title') })).toBeVisible();
  await look(page, 'session-none');
});

tour('the checklist', async ({ open, t, language, look }) => {
  const page = await open({ seed: (device) => smallHome(device, language) });
  await enterSession(page, `${t('session.start')} ·`, t('reminder.confirm'));
  await step(page, 0).click();
  await look(page, 'checklist');
  await press(page, t('session.done'));
  await look(page, 'checklist-one-done');
  await step(page, 0).click();
  await press(page, t('session.finish'));
  await look(page, 'checklist-finish-prompt');
});

tour('tasks with 30 long steps and with none', async ({ open, t, look }) => {
  const page = await open({
    seed: kitchenOf(
      { name: 'Clear out the pantry and the cupboard under the back stairs', steps: LONG_STEPS },
      { name: 'Take out the bins', steps: [] },
    ),
    prepare: withFocusMode,
  });
  await enterSession(page, `${t('session.start')} ·`, t('reminder.confirm'));
  await look(page, 'focus-long-opening');
  for (const at of [0, 1, 2, 3, 4]) await step(page, at).click();
  await look(page, 'focus-long');
  await press(page, t('session.skip'));
  await look(page, 'focus-no-steps');
  await press(page, t('session.finish'));
  await look(page, 'session-ending-early');
});

tour('finishing from Home', async ({ open, t, look }) => {
  const page = await open({ seed: kitchenOf({ name: 'Mop', hazards: ['bucket'] }) });
  await enterSession(page, t('session.start'), t('reminder.confirm'));
  await page.getByRole('checkbox', { name: 'Clear it' }).click();
  await saved(page);
  await page.goto('/');
  await button(page, t('session.finish')).click();
  await expect(page.getByTestId('lock')).toBeVisible();
  await look(page, 'session-left-unsafe');
});
