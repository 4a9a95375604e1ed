import { createListeners } from './listeners';
import { notificationPermission } from './notificationPermission';
import type { Notice, Notices, Opening } from './notificationTypes';

const inApp = createListeners<Notice>();
const opened = createListeners<Opening>();
const shown = new Map<string, Notification>();

function showInBrowser(id: string, { title, body, path }: Notice): boolean {
  try {
    // The tag lets several open tabs show it once.
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      if (path) opened.tell({ path });
    };
    shown.set(id, notification);
    return true;
  } catch {
    // Phone browsers refuse a notification that a page makes.
    return false;
  }
}

export const notices: Notices = {
  async show(id, notice) {
    const outOfSight = document.hidden && (await notificationPermission.read()) === 'granted';
    if (!outOfSight || !showInBrowser(id, notice)) inApp.tell(notice);
  },
  canAlert: async () => true,
  async dismiss(id) {
    shown.get(id)?.close();
    shown.delete(id);
  },
  async dismissAll() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
  onInApp: inApp.add,
  onOpen: opened.add,
};
