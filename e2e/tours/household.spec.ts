import { aRoom, anAssignment, aTask } from '../../backend/test/records';
import { Device } from '../../backend/test/device';
import { button, expect, goBack, goToTab, text } from '../support/app';
import {
  EMPTY_HOME,
  fillInJoin,
  goOffline,
  housemate,
  INSTALLED,
  ownersHome,
  shownCode,
} from '../support/household';
import { tour } from '../support/tour';

tour('owning a household', async ({ open, t, language, look }) => {
  const page = await open(ownersHome(language));
  const cancel = () => button(page, t('common.cancel')).click();
  await goToTab(page, t('tabs.Household'));
  await expect(button(page, t('household.intro.create'))).toBeVisible();
  await look(page, 'household-none');
  await button(page, t('household.intro.create')).click();
  await page.getByRole('textbox', { name: t('household.yourName') }).fill('Ana');
  await page.getByRole('checkbox', { name: t('roomKinds.kitchen') }).click();
  await look(page, 'household-create');
  await button(page, t('household.intro.create')).click();

  const code = await shownCode(page);
  for (const name of ['Ben', 'Maria Magdalena Lutz']) await housemate(new URL(page.url()).origin, name, code);
  await expect(text(page, 'Maria')).toBeVisible();
  await look(page, 'household');
  for (const [name, screen] of [
    [t('household.code.regenerate'), 'regenerate'],
    [t('household.members.remove', { name: 'Ben' }), 'remove'],
    [t('household.leave.action'), 'leave'],
  ]) {
    await button(page, name).click();
    await look(page, `household-${screen}`);
    await cancel();
  }
  await button(page, t('assignments.title')).click();
  await expect(text(page, t('assignments.empty.title'))).toBeVisible();
  await look(page, 'assignments-empty');

  await button(page, t('assignments.empty.action')).click();
  await button(page, t('roomKinds.bathroom')).click();
  await button(page, t('rooms.share')).click();
  await look(page, 'household-share-room');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('household.code.share') })
    .click();
  await expect(text(page, t('household.room.sharedHint'))).toBeVisible();
  await look(page, 'household-shared-room');
  await button(page, t('common.minutes', { count: 10 })).click();
  await button(page, t('assignments.assignHint')).click();
  await look(page, 'assignments-choose');
  await button(page, /Ben$/).click();
  await expect(button(page, t('assignments.withdraw'))).toBeVisible();
  await look(page, 'assignments-on-task');
});

tour('joining a household', async ({ open, t, look }) => {
  const page = await open({ ...EMPTY_HOME, ...INSTALLED });
  const ana = await Device.register(new URL(page.url()).origin);
  const { code } = await ana.create();
  await fillInJoin(page, 'Ben', 'WRONG234', t);
  await button(page, t('household.intro.join')).click();
  await expect(text(page, t('serverProblem.codeNotFound'))).toBeVisible();
  await look(page, 'household-join');
  await page.getByRole('textbox', { name: t('household.code.title') }).fill(code);
  await button(page, t('household.intro.join')).click();
  await expect(button(page, t('household.leave.action'))).toBeVisible();

  const ben = (await ana.page()).household.memberIds[1];
  const room = aRoom();
  const tasks = ['Mop the floor', 'Empty the bins', 'Clean the oven'].map((name) => aTask(room, { name }));
  await ana.sync(room, ...tasks, anAssignment(tasks[0], ben), anAssignment(tasks[1], ben));
  await ana.call('PATCH', ana.home, { ownerHasPlus: false });
  await expect(text(page, t('household.lapsed.member'))).toBeVisible();
  await look(page, 'household-member');

  await goToTab(page, t('tabs.Home'));
  await button(page, 'Clean the oven').click();
  await button(page, t('assignments.assignHint')).click();
  await button(page, /Ana$/).click();
  await goBack(page, t('common.back'));
  await goToTab(page, t('tabs.Household'));
  await button(page, t('assignments.summary')).click();
  await button(page, t('assignments.accept')).first().click();
  await goOffline(page);
  await expect(text(page, t('household.offline'))).toBeVisible();
  await look(page, 'assignments');
  await button(page, t('assignments.handBack')).click();
  await look(page, 'assignments-hand-back');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('assignments.handBack') })
    .click();
  await expect(text(page, t('assignments.status.rejected'))).toBeVisible();

  await goBack(page, t('common.back'));
  await ana.call('DELETE', `${ana.home}/members/${ben}`);
  await page.context().setOffline(false);
  await expect(text(page, t('household.gone.removed'))).toBeVisible();
  await goOffline(page);
  await expect(text(page, t('household.intro.offline'))).toBeVisible();
  await look(page, 'household-removed');
});
