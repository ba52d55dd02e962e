import { button, expect, goToTab, test, text } from './support/app';
import { bigHome, buyPlus, openSetting, storeAfter } from './support/plus';
import { smallHome } from './support/seeds';

test('one person buys, a relative is covered, an outsider is not; sharing ends and returns', async ({
  open,
}) => {
  const page = await open({ seed: bigHome });
  const signIn = (name: string) => page.getByRole('radio', { name }).click();
  const toggleSharing = () => page.getByRole('switch', { name: 'Alex shares purchases' }).click();
  const back = () => button(page, /^Back$/).click();

  await openSetting(page, 'Test store');
  await button(page, 'Nothing bought yet').click();
  await buyPlus(page);
  await signIn('Sam');
  await expect(text(page, 'A new purchase takes an hour to arrive.')).toBeVisible();
  await button(page, 'Skip the wait').click();
  await button(page, 'Plus, shared by your family').click();
  await expect(text(page, 'There is nothing for you to pay.')).toBeVisible();
  await expect(text(page, /\$|Manage/)).toHaveCount(0);
  await back();

  await signIn('Eva');
  await expect(button(page, 'Free plan What the app sees')).toBeVisible();
  await signIn('Sam');
  await toggleSharing();
  await expect(button(page, 'Plus has ended What the app sees')).toBeVisible();
  await back();

  await goToTab(page, 'Home');
  await expect(text(page, 'no longer shared with you')).toBeVisible();
  await expect(text(page, '2 rooms are read-only.')).toBeVisible();
  await expect(text(page, '5 custom intervals follow')).toBeVisible();
  await button(page, 'Choose rooms').click();
  await page.getByRole('checkbox', { name: 'Attic' }).click();
  await expect(button(page, 'Keep these three')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await button(page, 'Keep these three').click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(button(page, /Read-only/)).toHaveText([/Kitchen/, /Study/]);
  await expect(page.getByRole('heading', { name: 'Plus has ended' })).toBeHidden();

  await openSetting(page, 'Test store');
  await toggleSharing();
  await back();
  await goToTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Plus, shared by your family' })).toBeVisible();
  await expect(button(page, /Read-only/)).toHaveCount(0);
  await button(page, 'Sweep the kitchen').click();
  await expect(text(page, /^Every 4 days$/)).toBeVisible();
});

test('the Paywall steps aside when coverage arrives while it is open', async ({ open }) => {
  const page = await open({
    seed: smallHome,
    prepare: storeAfter('yearly', { type: 'signIn', account: 'Sam' }),
  });
  await openSetting(page, 'Start Vacation Mode');
  await expect(button(page, 'Someone already bought it?')).toBeVisible();
  await page.clock.fastForward('01:01:00');
  await expect(page.getByRole('dialog', { name: 'Vacation Mode' })).toBeVisible();
  await expect(text(page, 'Your store family group covers you.')).toBeVisible();
});

test('a child waits for approval, which arrives by itself', async ({ open }) => {
  const page = await open({ seed: smallHome, prepare: storeAfter({ type: 'signIn', account: 'Mia' }) });
  await openSetting(page, 'Test store');
  await button(page, 'Nothing bought yet').click();
  await button(page, 'Start 7-day free trial').click();
  await expect(button(page, 'Ask again')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Waiting for approval')).toBeVisible();
  await button(page, /^Approve$/).click();
  await expect(button(page, 'Plus, free trial')).toBeVisible();
});

test('someone who joined the group later gets the purchase through Restore', async ({ open }) => {
  const prepare = storeAfter(
    'lifetime',
    { type: 'skip', span: 3_600_000 },
    { type: 'setMembership', account: 'Eva', membership: 'member' },
    { type: 'signIn', account: 'Eva' },
  );
  const page = await open({ seed: smallHome, prepare });
  await openSetting(page, 'Restore purchases');
  await expect(text(page, 'Restored. Your store family group shares Plus with you.')).toBeVisible();
});
