import type * as Phone from './alerts';

const openListeners = new Set<() => void>();

export const alerts: typeof Phone.alerts = {
  prepare: () => Promise.resolve(),
  ask: async () => (await Notification.requestPermission()) === 'granted',
  async show({ id, text }) {
    if (Notification.permission !== 'granted') return;
    new Notification(text, { tag: id }).onclick = () => {
      window.focus();
      for (const listener of openListeners) listener();
    };
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
