import { useWording } from '../context/preferences';
import { showToast } from '../context/toasts';
import type * as Phone from './shell';

/** There is no splash screen, and `index.web.ts` has already asked for the fonts. */
export const prepareShell: typeof Phone.prepareShell = () => Promise.resolve();

export const showApp: typeof Phone.showApp = (language) => {
  document.documentElement.lang = language;
};

/** From the start, in case it was this address that failed. */
export const restartApp: typeof Phone.restartApp = () => window.location.assign('/');

export const keepForOffline: typeof Phone.keepForOffline = async () => {
  const { serviceWorker } = navigator;
  // The page goes on with the code it has, so that an update never interrupts a form or a session.
  if (serviceWorker.controller) {
    serviceWorker.addEventListener('controllerchange', () => {
      const { t } = useWording.getState();
      showToast({
        message: t('common.updated'),
        action: { label: t('common.reload'), run: () => location.reload() },
      });
    });
  }
  await serviceWorker.register('/sw.js');
};
