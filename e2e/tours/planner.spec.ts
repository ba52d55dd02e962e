import { button, expect, goBack, goToTab } from '../support/app';
import { smallHome } from '../support/seeds';
import { tour } from '../support/tour';

tour('onboarding and empty screens', async ({ open, t, look }) => {
  const page = await open();
  await look(page, 'onboarding');
  for (const kind of ['kitchen', 'bathroom', 'outdoor'] as const) {
    await page.getByRole('checkbox', { name: t(`roomKinds.${kind}`) }).click();
  }
  await look(page, 'onboarding-three-rooms');
  await button(page, t('onboarding.continue')).click();
  await button(page, t('suggestions.addBasics')).click();
  await expect(button(page, t('suggestions.basicsAdded'))).toBeVisible();
  await look(page, 'onboarding-tasks');

  const empty = await open({ seed: async () => {} });
  await look(empty, 'home-empty');
  await goToTab(empty, t('tabs.Rooms'));
  await button(empty, t('rooms.add')).click();
  await button(empty, t('common.save')).click();
  await look(empty, 'add-room');
  await empty.getByLabel(t('rooms.name')).fill('Attic');
  await button(empty, t('common.save')).click();
  await expect(empty.getByRole('heading', { name: t('home.noTasks.title') })).toBeVisible();
  await look(empty, 'room-empty');
  await goBack(empty, t('common.back'));
  await goToTab(empty, t('tabs.History'));
  await expect(empty.getByRole('heading', { name: t('history.empty.title') })).toBeVisible();
  await look(empty, 'history-empty');
});

tour('the planner', async ({ open, t, language, look }) => {
  let kettle = '';
  const page = await open({
    seed: async (device) => {
      const home = await smallHome(device, language);
      kettle = device.planned(home.kettle).task.name;
      for (const daysAgo of [1, 2, 3, 4]) await device.cleanedDaysAgo(home.counters, daysAgo);
    },
  });
  await look(page, 'home');
  await page.getByLabel(t('home.search')).fill('zzz');
  await look(page, 'home-no-match');
  await button(page, t('home.clearSearch')).click();

  await button(page, kettle).click();
  await expect(button(page, t('taskDetail.undo'))).toBeVisible();
  await look(page, 'task');
  await button(page, t('taskDetail.doneEarlier')).click();
  await look(page, 'done-earlier');
  await button(page, t('common.cancel')).click();
  await goBack(page, t('common.back'));

  await goToTab(page, t('tabs.Rooms'));
  await expect(button(page, t('rooms.add'))).toBeVisible();
  await look(page, 'rooms');
  await button(page, t('roomKinds.kitchen')).click();
  await expect(button(page, t('rooms.delete'))).toBeVisible();
  await look(page, 'room');
  for (const sheet of ['rename', 'delete'] as const) {
    await button(page, t(`rooms.${sheet}`)).click();
    await look(page, `room-${sheet}`);
    await button(page, t('common.cancel')).click();
  }
  await button(page, t('suggestions.title')).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await look(page, 'add-task');
  await goBack(page, t('common.back'));
  await goBack(page, t('common.back'));

  await goToTab(page, t('tabs.History'));
  await expect(page.getByRole('group', { name: t('history.best') })).toBeVisible();
  await look(page, 'history');
  await goToTab(page, t('tabs.Settings'));
  await expect(page.getByRole('switch', { name: t('settings.focusMode') })).toBeVisible();
  await look(page, 'settings');
  for (const sheet of ['language', 'reset'] as const) {
    await button(page, t(`settings.${sheet}`)).click();
    await look(page, `settings-${sheet}`);
    await button(page, t('common.cancel')).click();
  }
});
