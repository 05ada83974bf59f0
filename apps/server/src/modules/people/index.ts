import { oncePerSave, type Feature } from '#platform/feature';
import { forgetPerson, listPeople, relistBloodGroup } from './directory';
import { routes } from './routes';
import { peopleSearch } from './search';
import { migrations } from './tables';

export { listPeople };

export const peopleFeature: Feature = {
  migrations,
  routes,
  search: [peopleSearch],
  onMemberChanged: oncePerSave('people', (tx, memberId) => listPeople(tx, [memberId])),
  onDonorChanged: oncePerSave('peopleByGroup', relistBloodGroup),
  onMemberPurged: forgetPerson,
};
