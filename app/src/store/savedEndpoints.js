// The saved endpoints whose own modules do not list them yet.
import './applicationsApi';
import './businessApi';
import './chatApi';
import './doorApi';
import './eventApi';
import './exploreApi';
import './homeApi';
import './hostApi';
import './notificationsApi';
import './safetyApi';
import {api} from './api';
import {allowlist, keepSaved} from './savedQueries';

const PLANS = {
  application: {},
  myApplications: {pin: true},
  myPayments: {},
  business: {},
  businessEvents: {},
  businessReviews: {},
  chats: {pin: true},
  unreadChats: {},
  room: {},
  messages: {},
  doorEvents: {pin: true},
  guestList: {pin: true, only: (id, list) => list.isSaved, longList: 'guests'},
  event: {},
  seatAlert: {},
  foundEvents: {only: ({near}) => !near},
  home: {pin: true},
  hostDesk: {},
  hostEvents: {},
  hostEvent: {},
  hostVenues: {},
  applicants: {only: ({q}) => !q},
  takings: {},
  notifications: {},
  unreadNotifications: {},
  safetyList: {},
};

for (const [name, plan] of Object.entries(PLANS))
  if (api.endpoints[name] && !allowlist.get()[name]) keepSaved({[name]: plan});
