import rules from '@community/domain/messages/en';
import alerts from './alerts.json';
import common from './common.json';
import donor from './donor.json';
import events from './events.json';
import finder from './finder.json';
import jobs from './jobs.json';
import map from './map.json';
import market from './market.json';
import photos from './photos.json';
import profile from './profile.json';
import requests from './requests.json';
import resume from './resume.json';
import search from './search.json';
import seeker from './seeker.json';
import session from './session.json';
import trust from './trust.json';

export default {
  rules,
  alerts,
  common,
  donor,
  events,
  finder,
  jobs,
  map,
  market,
  photos,
  profile,
  requests,
  resume,
  search,
  seeker,
  session,
  trust,
};
