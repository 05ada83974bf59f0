import common from './common.json';
import members from './members.json';
import accounts from './accounts.json';
import donors from './donors.json';
import finder from './finder.json';
import requests from './requests.json';
import seekers from './seekers.json';
import jobs from './jobs.json';
import search from './search.json';
import media from './media.json';
import events from './events.json';
import listings from './listings.json';
import trust from './trust.json';

export default {
  common,
  members,
  accounts,
  donors,
  finder,
  requests,
  seekers,
  jobs,
  search,
  media,
  events,
  listings,
  trust,
};
