import { PENDING_LIMIT } from '@firstfans/mobile/src/services/reminderScheduler';

const KEY = 'notifications';
const NEW_PHONE = { permission: 'unasked', pending: [], delivered: [] };

/**
 * A ReminderScheduler that delivers by `clock`, for a fan who allows notifications when asked.
 * Given a `storage` such as localStorage, it outlives a reload. `pending()` and `delivered()` list
 * `{ promotionId, fireAt, title, body, link, group }`, earliest first.
 */
export const createMemoryScheduler = ({ clock, storage }) => {
  let phone = JSON.parse(storage?.getItem(KEY) ?? null) ?? NEW_PHONE;

  const update = (fields) => {
    phone = { ...phone, ...fields };
    storage?.setItem(KEY, JSON.stringify(phone));
  };

  /** Fires what has come due. Without permission it is lost, as on a phone. */
  const caughtUp = () => {
    const due = phone.pending.filter(({ fireAt }) => fireAt <= clock.now());
    if (due.length > 0) {
      update({
        pending: phone.pending.filter((notification) => !due.includes(notification)),
        delivered: phone.delivered.concat(phone.permission === 'granted' ? due : []),
      });
    }
    return phone;
  };

  const pendingBut = (id) => caughtUp().pending.filter(({ promotionId }) => promotionId !== id);

  return {
    schedule: async (promotionId, fireAt, text) => {
      const others = pendingBut(promotionId);
      if (phone.permission !== 'granted') return 'denied';
      if (fireAt > clock.now() && others.length >= PENDING_LIMIT) {
        throw new Error(`A phone holds only ${PENDING_LIMIT} notifications.`);
      }
      const notification = { promotionId, fireAt: Math.max(fireAt, clock.now()), ...text };
      update({ pending: [...others, notification].sort((a, b) => a.fireAt - b.fireAt) });
      caughtUp();
      return 'scheduled';
    },
    cancel: async (promotionId) => update({ pending: pendingBut(promotionId) }),
    pendingIds: async () => caughtUp().pending.map(({ promotionId }) => promotionId),
    permissionStatus: async () => caughtUp().permission,
    requestPermission: async () => {
      if (caughtUp().permission === 'unasked') update({ permission: 'granted' });
      return phone.permission;
    },

    pending: () => caughtUp().pending,
    delivered: () => caughtUp().delivered,
    permission: () => phone.permission,
    /** As the fan would in Settings. The app learns of it when it next comes to the front. */
    setPermission: (permission) => {
      caughtUp();
      update({ permission });
    },
  };
};
