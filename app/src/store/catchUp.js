// What a closed phone app does when the system lets it run. It leaves the sign-in alone: the
// system may stop it at any point, and a rotated token that was never saved would end that.
import {DAY_MS, toMs} from '../../../rules/koreaTime.js';
import {restoreLanguage} from '../locales';
import {
  restoreServerClock,
  serverNow,
} from '../services/connection/serverClock';
import PushService from '../services/notifications/PushService';
import {
  remindersOf,
  scheduleReminders,
} from '../services/notifications/reminders';
import {showOnce} from '../services/notifications/showOnce';
import {sendAuth} from '../services/signIn/session';
import {loadTokens} from '../services/signIn/tokenVault';
import {readDeviceValue} from '../services/storage/deviceStore';
import {allWritten, openUserStore} from '../services/storage/userStore';
import {currentUser, USER_KEY} from './account';
import {applicationsApi} from './applicationsApi';
import store from './index';

// A new phone should not ring for everything that was ever left unread.
const NEWS_FOR_MS = 2 * DAY_MS;

const savedUserId = async () => (await readDeviceValue(USER_KEY))?.id;

const isNews = ({read, createdAt}) =>
  !read && serverNow() - toMs(createdAt) < NEWS_FOR_MS;

const saveUpcoming = items =>
  store.dispatch(
    applicationsApi.util.upsertQueryData('myApplications', 'upcoming', {
      pages: [{items, nextCursor: null}],
      pageParams: [''],
    }),
  );

async function catchUp() {
  const userId = await savedUserId();
  const {refreshToken} = await loadTokens();
  if (!userId || !refreshToken) return;
  if (!currentUser())
    await Promise.all([
      openUserStore(userId),
      restoreServerClock(),
      restoreLanguage(),
    ]);

  const {notifications, upcoming} = await sendAuth('/auth/catch-up', {
    refreshToken,
  });
  if ((await savedUserId()) !== userId) return;
  await Promise.all([
    saveUpcoming(upcoming),
    ...Object.entries(remindersOf(upcoming)).map(([kind, reminders]) =>
      scheduleReminders(kind, reminders),
    ),
    ...notifications.filter(isNews).reverse().map(showOnce),
  ]);
  await allWritten();
}

PushService.whileClosed(catchUp);
