import { assistant } from './assistant';
import { auth } from './auth';
import { banners } from './banners';
import { catalogue } from './catalogue';
import { charter } from './charter';
import { companies } from './companies';
import { compare } from './compare';
import { consultations } from './consultations';
import { documents } from './documents';
import { fleet } from './fleet';
import { freight } from './freight';
import { home } from './home';
import { invoices } from './invoices';
import { notifications } from './notifications';
import { orders } from './orders';
import { outbox } from './outbox';
import { profile } from './profile';
import { quotes } from './quotes';
import { referral } from './referral';
import { requests } from './requests';
import { rewards } from './rewards';
import { shell } from './shell';
import { staff } from './staff';
import { threads } from './threads';
import { tickets } from './tickets';

/** Tabs and menus list their entries in this order. */
export const areas = {
  home,
  fleet,
  catalogue,
  requests,
  quotes,
  compare,
  orders,
  invoices,
  banners,
  freight,
  charter,
  companies,
  documents,
  threads,
  assistant,
  rewards,
  referral,
  consultations,
  tickets,
  notifications,
  outbox,
  profile,
  staff,
  auth,
  shell,
};
