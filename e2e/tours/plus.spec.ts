import { button, expect, goToTab, text } from '../support/app';
import { createHousehold } from '../support/household';
import { bigHome, openSetting, storeAfter } from '../support/plus';
import { smallHome } from '../support/seeds';
import { tour } from '../support/tour';

tour('the Paywall', async ({ open, t, look }) => {
  const prepare = storeAfter({ type: 'signIn', account: 'Mia' }, { type: 'setCheckout', checkout: 'fails' });
  const page = await open({ seed: smallHome, prepare });
  await page.goto('/app/plan');
  await expect(text(page, t('standing.free.title'))).toBeVisible();
  await look(page, 'plus-plan-free');
  await button(page, t('yourPlan.seePlus')).click();
  const buy = button(page, t('paywall.startTrial', { days: 7 }));
  await expect(buy).toBeVisible();
  await look(page, 'plus-paywall');
  await button(page, t('alreadyBought.title')).click();
  await look(page, 'plus-already-bought');
  await page.keyboard.press('Escape');
  await buy.click();
  await expect(text(page, t('setback.declined'))).toBeVisible();
  await look(page, 'plus-paywall-failed');
  await buy.click();
  await expect(button(page, t('paywall.askAgain'))).toBeVisible();
  await look(page, 'plus-paywall-pending');
  await button(page, t('legal.Privacy')).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(6);
  await look(page, 'plus-privacy');
  await button(page, t('common.back')).click();
  await button(page, t('legal.Terms')).click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(4);
  await look(page, 'plus-terms');

  const cutOff = await open({
    seed: smallHome,
    prepare: storeAfter({ type: 'switchStore', name: 'outage', on: true }),
  });
  await cutOff.goto('/app/plus');
  await expect(text(cutOff, t('paywall.noPrices'))).toBeVisible();
  await look(cutOff, 'plus-paywall-outage');
});

const HOUR = { type: 'skip', span: 3_600_000 } as const;
const SAM = { type: 'signIn', account: 'Sam' } as const;
const FAILING = { type: 'switchAccount', account: 'Alex', name: 'paymentFails', on: true } as const;
const PLANS = [
  ['trial', storeAfter('yearly')],
  ['subscribed', storeAfter('monthly', { type: 'skip', span: 8 * 24 * HOUR.span })],
  ['cancelled', storeAfter('yearly', { type: 'cancel', purchaseId: '1' })],
  ['ended', storeAfter('lifetime', { type: 'refund', purchaseId: '1' })],
  ['paymentProblem', storeAfter('yearly', FAILING, { type: 'skip', span: 8 * 24 * HOUR.span })],
  ['lifetime', storeAfter('yearly', SAM, 'monthly', 'lifetime', HOUR)],
  ['family', storeAfter('yearly', HOUR, SAM)],
] as const;

tour('Your plan', async ({ open, t, look }) => {
  for (const [kind, prepare] of PLANS) {
    const page = await open({ seed: smallHome, prepare });
    await openSetting(page, t('yourPlan.title'), t('tabs.Settings'));
    await expect(page.getByRole('heading', { name: t(`standing.${kind}.title`) })).toBeVisible();
    await look(page, `plus-plan-${kind}`);
    if (kind !== 'trial') continue;
    await button(page, t('yourPlan.toLifetime')).click();
    await look(page, 'plus-lifetime-warning');
  }
});

tour('a vacation and a lapse', async ({ open, t, look }) => {
  const page = await open({ seed: bigHome, prepare: storeAfter('yearly', HOUR, SAM) });
  await createHousehold(page, 'Sam', ['Kitchen'], t);
  await openSetting(page, t('vacation.start'), t('tabs.Settings'));
  await look(page, 'plus-vacation-start');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('vacation.startShort') })
    .click();
  await expect(button(page, t('vacation.end'))).toBeVisible();
  await look(page, 'plus-settings');
  await goToTab(page, t('tabs.Home'));
  await look(page, 'plus-vacation-home');
  await openSetting(page, t('testStore.title'), t('tabs.Settings'));
  const sharing = page.getByRole('switch', { name: t('testStore.buyerShares', { name: 'Alex' }) });
  await expect(sharing).toBeVisible();
  await look(page, 'plus-test-store');
  await sharing.click();
  await expect(text(page, t('standing.ended.title'))).toBeVisible();
  await page.goto('/');
  await expect(button(page, t('chooseRooms.title'))).toBeVisible();
  await look(page, 'plus-lapse');
  await button(page, t('chooseRooms.title')).click();
  await expect(button(page, t('chooseRooms.keep'))).toBeVisible();
  await look(page, 'plus-choose-rooms');
  await page.goto('/app/catch-up');
  await expect(text(page, t('vacation.welcomeBack'))).toBeVisible();
  await look(page, 'plus-catch-up');
});
