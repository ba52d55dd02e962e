import { loadSafetyText } from '@hcs/core/safety/text';
import type { Locator } from '@playwright/test';
import { button, expect } from '../support/app';
import { addTemplate, smallHome } from '../support/seeds';
import { tour } from '../support/tour';

const toTop = (part: Locator) => part.evaluate((element) => element.scrollIntoView({ block: 'center' }));

tour('editing a task', async ({ open, t, language, look }) => {
  let kettle = '';
  const page = await open({
    seed: async (device) => (kettle = device.planned((await smallHome(device, language)).kettle).task.name),
  });
  const ownSteps = page.getByRole('group', { name: t('safety.own') });
  const inSheet = (name: string) => page.getByRole('dialog').getByRole('button', { name });

  await button(page, kettle).click();
  await toTop(ownSteps);
  await look(page, 'safety-task-steps');
  await button(page, t('taskDetail.edit')).click();
  await expect(button(page, t('editor.addStep'))).toBeEnabled();
  await look(page, 'editor');
  await toTop(ownSteps);
  await look(page, 'editor-steps');

  await button(page, t('safety.why')).nth(2).click();
  await look(page, 'editor-why');
  await inSheet(t('common.close')).click();
  await page.getByRole('textbox', { name: t('editor.step', { number: 2 }) }).fill('Soak overnight');
  await button(page, t('editor.stepOptions', { number: 1 })).click();
  await look(page, 'editor-step-menu');
  await inSheet(t('common.delete')).click();

  for (const [opener, screen, answer] of [
    [t('resetSteps.action'), 'editor-reset', t('common.cancel')],
    [t('editor.deleteTask'), 'editor-delete', t('common.cancel')],
    [t('common.back'), 'editor-discard', t('editor.keepEditing')],
  ]) {
    await page.getByRole('button', { name: opener, exact: true }).click();
    await expect(inSheet(answer)).toBeVisible();
    await look(page, screen);
    await inSheet(answer).click();
  }
});

tour('writing a task', async ({ open, t, language, look }) => {
  const { hazards } = await loadSafetyText(language);
  let roomId = '';
  const page = await open({ seed: async (device) => (roomId = await device.addRoom()) });
  await page.goto(`/app/rooms/${roomId}/edit`);
  await expect(button(page, t('editor.addStep'))).toBeEnabled();
  await look(page, 'editor-new');

  await page.getByRole('textbox', { name: t('editor.minutes') }).fill('500');
  await button(page, t('common.save')).click();
  await look(page, 'editor-problems');

  await page.getByRole('textbox', { name: t('editor.name') }).fill('Bleach and descale the shower');
  await look(page, 'editor-suggestions');
  await button(page, hazards.bleach.name).click();
  await look(page, 'editor-hazard-steps');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('hazards.confirm') })
    .click();
  await button(page, t('hazards.addHazard')).click();
  await look(page, 'editor-hazard-list');
  await page.getByRole('dialog').getByRole('button', { name: hazards.acid.name }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('hazards.confirm') })
    .click();
  await toTop(page.getByRole('group', { name: t('safety.before') }));
  await look(page, 'editor-clash');
});

tour('custom intervals and the reminder', async ({ open, t, language, look }) => {
  let path = '';
  const page = await open({
    seed: async (device) => {
      const { kitchen } = await smallHome(device, language);
      await addTemplate(device, kitchen, 'mop-kitchen', language);
      await device.setPlus(true);
      path = `/app/rooms/${kitchen}/edit/${await device.addTask(kitchen, { frequency: 'custom', customDays: 42 })}`;
      await device.setPlus(false);
    },
  });
  await button(page, new RegExp(`^${t('session.start')}`)).click();
  await expect(button(page, t('reminder.confirm'))).toBeEnabled();
  await look(page, 'safety-reminder');

  await page.goto(path);
  await toTop(button(page, t('frequency.everyWeeks', { count: 6 })));
  await look(page, 'editor-interval-lapsed');
  await button(page, t('frequency.everyWeeks', { count: 6 })).click();
  await button(page, t('paywall.startTrial', { days: 7 })).click();
  await toTop(page.getByRole('textbox', { name: t('editor.every') }));
  await look(page, 'editor-interval');
});
