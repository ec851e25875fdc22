import app from './en/app.json';
import auth from './en/auth.json';
import bookings from './en/bookings.json';
import chat from './en/chat.json';
import common from './en/common.json';
import inbox from './en/inbox.json';
import map from './en/map.json';
import notifications from './en/notifications.json';
import offers from './en/offers.json';
import places from './en/places.json';
import profile from './en/profile.json';
import requestForm from './en/request-form.json';
import requests from './en/requests.json';
import reviews from './en/reviews.json';
import safety from './en/safety.json';

/** The English strings by namespace. Their keys type every call of `t`. */
export const englishResources = {
  app,
  auth,
  bookings,
  chat,
  common,
  inbox,
  map,
  notifications,
  offers,
  places,
  profile,
  requestForm,
  requests,
  reviews,
  safety,
};
