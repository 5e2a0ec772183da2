import assistant from './assistant.json';
import auth from './auth.json';
import banners from './banners.json';
import bids from './bids.json';
import catalogue from './catalogue.json';
import charter from './charter.json';
import common from './common.json';
import companies from './companies.json';
import compare from './compare.json';
import consultations from './consultations.json';
import documents from './documents.json';
import fleet from './fleet.json';
import freight from './freight.json';
import home from './home.json';
import imports from './imports.json';
import invoices from './invoices.json';
import notifications from './notifications.json';
import orders from './orders.json';
import outbox from './outbox.json';
import profile from './profile.json';
import quotes from './quotes.json';
import referral from './referral.json';
import requests from './requests.json';
import rewards from './rewards.json';
import shell from './shell.json';
import staff from './staff.json';
import threads from './threads.json';
import tickets from './tickets.json';

/** One namespace for each area, and `common` for the kit and the words that all areas share. */
export const en = {
  assistant,
  auth,
  banners,
  bids,
  catalogue,
  charter,
  common,
  companies,
  compare,
  consultations,
  documents,
  fleet,
  freight,
  home,
  imports,
  invoices,
  notifications,
  orders,
  outbox,
  profile,
  quotes,
  referral,
  requests,
  rewards,
  shell,
  staff,
  threads,
  tickets,
};
