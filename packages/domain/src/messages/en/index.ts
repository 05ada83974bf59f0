import common from './common.json' with { type: 'json' };
import members from './members.json' with { type: 'json' };
import accounts from './accounts.json' with { type: 'json' };
import donors from './donors.json' with { type: 'json' };
import finder from './finder.json' with { type: 'json' };
import requests from './requests.json' with { type: 'json' };
import resumes from './resumes.json' with { type: 'json' };
import seekers from './seekers.json' with { type: 'json' };
import jobs from './jobs.json' with { type: 'json' };
import search from './search.json' with { type: 'json' };
import media from './media.json' with { type: 'json' };
import events from './events.json' with { type: 'json' };
import listings from './listings.json' with { type: 'json' };
import trust from './trust.json' with { type: 'json' };

export default {
  common,
  members,
  accounts,
  donors,
  finder,
  requests,
  resumes,
  seekers,
  jobs,
  search,
  media,
  events,
  listings,
  trust,
};
