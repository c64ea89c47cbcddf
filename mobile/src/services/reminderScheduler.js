/**
 * The device's local notifications. It holds at most one waiting notification for each promotion.
 *
 * @typedef {'granted' | 'denied' | 'unasked'} Permission
 *
 * @typedef {object} ReminderText
 * @property {string} title
 * @property {string} body
 * @property {string} link What a tap opens.
 * @property {string} [group] Notifications that share one are stacked together.
 *
 * @typedef {object} ReminderScheduler
 * @property {(promotionId: string, fireAt: number, text: ReminderText) => Promise<'scheduled' | 'denied'>} schedule
 *   Replaces the promotion's waiting notification. One whose time has come shows at once.
 * @property {(promotionId: string) => Promise<void>} cancel Leaves alone one that has been shown.
 * @property {() => Promise<string[]>} pendingIds The promotions that have one waiting.
 * @property {() => Promise<Permission>} permissionStatus
 * @property {() => Promise<Permission>} requestPermission Asks only a fan who is still unasked.
 */

/** How many notifications may wait at once. This is Android's limit; iOS allows 64. */
export const PENDING_LIMIT = 50;
