import account from './account.json';
import common from './common.json';
import events from './events.json';
import exchange from './exchange.json';
import home from './home.json';
import more from './more.json';
import notices from './notices.json';
import onboarding from './onboarding.json';
import points from './points.json';
import ranking from './ranking.json';
import records from './records.json';
import walks from './walks.json';

export const ja = {
  account,
  common,
  events,
  exchange,
  home,
  more,
  notices,
  onboarding,
  points,
  ranking,
  records,
  walks,
};
