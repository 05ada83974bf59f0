import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ok, type Json } from './client';
import type { Operation } from './openapi';
import type { TestMember, TestServer } from './server';

/** Private values that occur nowhere else, as they are stored. */
export const SECRETS = {
  phone: '+8801799887766',
  email: 'quillon@example.org',
  requestPhone: '+8801799887755',
  skill: 'Xylotherapy',
  school: 'Vexmoor Academy',
  exactLat: '23.781234',
};
const HOME = { lat: Number(SECRETS.exactLat), lng: 90.401234 };

/** What is sent beyond a route's own sample. */
const EXTRAS: Record<string, Json> = {
  'PUT /me/donor': { geo: HOME, bloodGroup: 'O-' },
  'PUT /me/seeker': { skills: [SECRETS.skill], visible: false },
  'POST /me/education': { institute: SECRETS.school, batchYear: 2015, onProfile: false },
  // A push token follows its phone to whoever signs in there, so hers must not be the sample's.
  'POST /devices': { pushToken: 'quillon-phone' },
  'POST /me/work': { fromYear: 2020 },
  'POST /requests': { contactPhone: SECRETS.requestPhone, place: 'Quillon Clinic' },
  'POST /jobs': { title: 'Quillon job' },
  'POST /events': { title: 'Quillon event' },
  'POST /listings': { title: 'Quillon listing', condition: 'used' },
};

interface Planted {
  owner: TestMember;
  /** The id of what each creating route made for her. */
  records: Record<string, string>;
  photoFiles: string[];
}

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
}

/** Gives her a profile photo, and returns the files that this left on the disk. */
async function addPhoto({ ctx }: TestServer, owner: TestMember): Promise<string[]> {
  const before = await filesIn(ctx.settings.dataDir);
  const jpeg = await sharp({ create: { width: 60, height: 60, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
  await ok(owner.patch('/me', { photoUrl: (await ok(owner.post('/media', form))).url }));
  return (await filesIn(ctx.settings.dataDir)).filter((file) => !before.includes(file));
}

/** A member with marked private data, and one of each record that the API's description lets her create. */
export async function plantMember(server: TestServer, operations: Operation[]): Promise<Planted> {
  const profile = {
    displayName: 'Zyxa Quillon',
    geo: HOME,
    contactPhone: SECRETS.phone,
    contactEmail: SECRETS.email,
  };
  const [owner, other] = [await server.member(profile), await server.member()];
  const creates = operations.filter(
    ({ name, fields }) => /^(POST|PUT) \/(me\/)?[a-z]+$/.test(name) && Object.keys(fields.body).length > 0,
  );
  const records: Planted['records'] = {};
  for (const { name, sample, call } of creates) {
    const inputs = sample(other.id);
    const sent = call(owner, { ...inputs, body: { ...inputs.body, city: 'Dhaka', ...EXTRAS[name] } });
    const { id } = name in EXTRAS ? await ok(sent) : (await sent).body;
    if (id) records[name] = id;
  }
  const takesPhotos = operations.some(({ name }) => name === 'POST /media');
  return { owner, records, photoFiles: takesPhotos ? await addPhoto(server, owner) : [] };
}
