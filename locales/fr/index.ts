import auth from './auth.json';
import checkout from './checkout.json';
import common from './common.json';
import compatibility from './compatibility.json';
import errors from './errors.json';
import esims from './esims.json';
import inbox from './inbox.json';
import install from './install.json';
import onboarding from './onboarding.json';
import orders from './orders.json';
import profile from './profile.json';
import referral from './referral.json';
import shop from './shop.json';
import trips from './trips.json';
import wallet from './wallet.json';

export const fr = {
  auth,
  checkout,
  common,
  compatibility,
  errors,
  esims,
  inbox,
  install,
  onboarding,
  orders,
  profile,
  referral,
  shop,
  trips,
  wallet,
};
