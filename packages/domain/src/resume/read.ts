import type { EducationInput, WorkInput } from '../members';
import { seekerFields, seekerLink, seekerProblems, titleText, type OwnSeeker } from '../seekers';
import { jobPreferences, type JobPreferences } from './preferences';
import { readLanguages, readSkills, type Skill } from './read-abilities';
import { readCertificate, readEducation, readProject, readWork } from './read-entries';
import { Place, readEach, type Found, type Reading } from './reader';

/** What each list of a profile holds. */
export interface Items {
  titles: string;
  work: WorkInput;
  education: EducationInput;
  skills: Skill;
  languages: OwnSeeker['languages'][number];
  projects: OwnSeeker['projects'][number];
  certificates: OwnSeeker['certificates'][number];
  links: OwnSeeker['links'][number];
}

/** All that is valid in a file. */
export interface ReadResume {
  lists: { [List in keyof Items]: Found<Items[List]>[] };
  summary?: Found<string>;
  preferences?: Found<JobPreferences>;
}

const PUBLIC_FIELDS = ['name', 'image', 'picture', 'email', 'phone', 'location'];

function readLink(item: Place): Items['links'] | undefined {
  const username = item.at('username').text();
  const url = item.name('url') || username;
  return item.check(seekerLink, { label: item.at('network').text(), url });
}

function readSummary(place: Place): Found<string> | undefined {
  const value = place.check(seekerFields.shape.summary, place.shortened(place.text()));
  return value ? { place, value } : undefined;
}

function readPreferences(place: Place): Found<JobPreferences> | undefined {
  const value = place.filled ? place.check(jobPreferences, place.value, seekerProblems) : undefined;
  return value && { place, value };
}

/** Reads a JSON Resume document of any version. What it cannot keep is listed in `reading`. */
export function readResume(document: unknown, reading: Reading): ReadResume {
  const root = new Place(reading, document);
  const basics = root.at('basics');
  const wishes = root.at('meta').at('jobPreferences');
  const label = basics.at('label');
  const mentions: Place[] = [];
  const withSkills =
    <Value>(read: (item: Place) => Value) =>
    (item: Place): Value => {
      mentions.push(...item.at('skills').items());
      return read(item);
    };

  const resume: ReadResume = {
    summary: readSummary(basics.at('summary')),
    preferences: readPreferences(wishes),
    lists: {
      // An export's label is her headline, and its wanted titles are among the preferences.
      titles: readEach(wishes.filled ? wishes.at('titles') : label, (item) =>
        item.check(titleText, item.text()),
      ),
      work: readEach(root.at('work'), withSkills(readWork)),
      education: readEach(root.at('education'), readEducation),
      projects: ['projects', 'volunteer', 'publications'].flatMap((key) =>
        readEach(root.at(key), withSkills(readProject)),
      ),
      skills: readSkills(root.at('skills'), mentions),
      languages: readLanguages(root.at('languages')),
      certificates: ['certificates', 'awards'].flatMap((key) => readEach(root.at(key), readCertificate)),
      links: [basics.at('url', 'website'), basics.at('profiles')].flatMap((list) => readEach(list, readLink)),
    },
  };

  for (const field of PUBLIC_FIELDS.map((key) => basics.at(key)))
    if (field.filled) field.skip('resumes.publicField');
  basics.skipRest();
  root.at('$schema');
  root.skipRest();
  return resume;
}
