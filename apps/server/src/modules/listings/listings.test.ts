import { randomUUID } from 'node:crypto';
import { MAX_AMOUNT } from '@community/domain/money';
import { describe, expect, it } from 'vitest';
import { insertRows } from '#platform/database/bulk';
import { allItems, ok, type Client, type Json } from '#testing/client';
import { DESK } from '#testing/listings';
import { plainImage, upload } from '#testing/photos';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();
const jpeg = await plainImage(40, 30).jpeg().toBuffer();

const list = (seller: Client, changes: object = {}): Promise<Json> =>
  ok(seller.post('/listings', { ...DESK, ...changes }));
const idsAt = async (member: Client, path: string): Promise<string[]> =>
  (await allItems(member, path)).map(({ id }) => id);
const photosOf = (member: Client, length: number): Promise<string[]> =>
  Promise.all(Array.from({ length }, async () => (await ok(upload(member, jpeg))).url));
const statusesOf = (urls: string[]): Promise<number[]> =>
  Promise.all(urls.map(async (url) => (await fetch(server.url + url)).status));

describe('a listing', () => {
  it('keeps its price exactly, and is made once however often it is sent', async () => {
    const seller = await server.member();
    const body = { ...DESK, priceMinor: MAX_AMOUNT, photoUrls: await photosOf(seller, 1) };
    const send = (): Promise<Json> => ok(seller.post('/listings', body, { 'idempotency-key': 'desk' }));
    const [first] = await Promise.all([send(), send()]);
    expect(first).toMatchObject({ ...body, status: 'active', owner: { id: seller.id } });
    expect(await idsAt(seller, '/listings?view=mine')).toEqual([first.id]);
  });

  it('is refused on the field that breaks a rule', async () => {
    const seller = await server.member();
    const [own, taken] = [await photosOf(seller, 7), await photosOf(seller, 1)];
    await list(seller, { photoUrls: taken });
    const broken = [
      { priceMinor: -1 },
      { priceMinor: 1.5 },
      { condition: null },
      { currency: 'ZZZ' },
      { photoUrls: own },
      { photoUrls: [own[0], own[0]] },
      { photoUrls: taken },
      { photoUrls: await photosOf(await server.member(), 1) },
    ];
    for (const changes of broken) {
      const { status, body } = await seller.post('/listings', { ...DESK, ...changes });
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(changes)]);
    }
    expect(await idsAt(seller, '/listings?view=mine')).toHaveLength(1);
  });

  it('has a condition only while it is a product', async () => {
    const seller = await server.member();
    const path = `/listings/${(await list(seller)).id}`;
    expect((await ok(seller.patch(path, { kind: 'service' }))).condition).toBeNull();
    expect((await seller.patch(path, { kind: 'product' })).status).toBe(400);
  });

  it('takes its photos with it, as they are removed and when it is deleted', async () => {
    const seller = await server.member();
    const photoUrls = await photosOf(seller, 2);
    const path = `/listings/${(await list(seller, { photoUrls })).id}`;
    expect((await ok(seller.patch(path, { title: 'Desk' }))).photoUrls).toEqual(photoUrls);
    await ok(seller.patch(path, { photoUrls: photoUrls.slice(1) }));
    expect(await statusesOf(photoUrls)).toEqual([404, 200]);
    expect((await (await server.member()).delete(path)).status).toBe(403);
    await ok(seller.delete(path));
    expect([(await seller.get(path)).status, ...(await statusesOf(photoUrls))]).toEqual([404, 404, 404]);
  });

  it('leaves the feed when sold, but keeps its link and its place in "Mine"', async () => {
    const [seller, buyer] = [await server.member(), await server.member()];
    const { id } = await list(seller, { city: 'Soldham' });
    await ok(seller.patch(`/listings/${id}`, { status: 'sold' }));
    expect(await idsAt(buyer, '/listings?city=Soldham')).toEqual([]);
    expect(await idsAt(seller, '/listings?view=mine')).toEqual([id]);
    expect((await ok(buyer.get(`/listings/${id}`))).status).toBe('sold');
  });

  it('is hidden by a block, and from everyone once its seller asks for deletion', async () => {
    const [seller, blocked, buyer] = [await server.member(), await server.member(), await server.member()];
    const { id } = await list(seller, { city: 'Hideham' });
    const seenBy = async (member: Client): Promise<unknown[]> => [
      (await member.get(`/listings/${id}`)).status,
      ...(await idsAt(member, '/search?type=products&city=Hideham')),
    ];
    await ok(seller.put(`/me/blocks/${blocked.id}`));
    expect([await seenBy(blocked), await seenBy(buyer)]).toEqual([[404], [200, id]]);
    await ok(seller.post('/me/deletion'));
    expect(await seenBy(buyer)).toEqual([404]);
  });
});

describe('product search', () => {
  it("finds by word and category, and takes near me as the member's city", async () => {
    const member = await server.member({ city: 'Findham' });
    const here = await list(member, { title: 'Café cookbook', category: 'books', city: 'Findham' });
    const away = await list(member, { title: 'Cafe table', city: 'Farham' });
    const find = (query: string): Promise<string[]> => idsAt(member, `/search?type=products&${query}`);
    expect(await find('q=CAFE')).toEqual([away.id, here.id]);
    expect(await find('q=caf&productCategory=books')).toEqual([here.id]);
    expect(await find('q=cafe&lat=23.8&lng=90.4&radiusKm=5')).toEqual([here.id]);
    await ok(member.patch(`/listings/${away.id}`, { title: 'Stool' }));
    expect([await find('q=cafe'), await find('q=stool')]).toEqual([[here.id], [away.id]]);
  });

  it('gives every match once and in order, however far down a long list, but none of a blocked seller', async () => {
    const [seller, blocked, buyer] = [await server.member(), await server.member(), await server.member()];
    await ok(buyer.put(`/me/blocks/${blocked.id}`));
    const rows = Array.from({ length: 3000 }, (_, at) => ({
      ...{ ...DESK, id: randomUUID(), country: 'IS', cityKey: 'far', photoUrls: [] },
      ownerId: at % 7 === 0 ? blocked.id : seller.id,
      words: `stock ${at < 30 ? 'early' : ''} ${at % 120 === 119 ? 'scattered' : ''} ${at > 2950 ? 'late' : ''}`,
      createdAt: new Date(Date.UTC(2020, 0, 1) - at * 1000).toISOString(),
    }));
    await insertRows(server.ctx.db, 'listings', rows);
    for (const word of ['early', 'scattered', 'late', 'absent']) {
      const path = `/search?type=products&q=sto+${word}&country=IS&productCategory=furniture`;
      const wanted = rows.filter(({ ownerId, words }) => ownerId === seller.id && words.includes(word));
      expect(await idsAt(buyer, path)).toEqual(wanted.map(({ id }) => id));
      expect((await ok(buyer.get(`${path}&page=2`))).items).toMatchObject(
        wanted.slice(20, 40).map(({ id }) => ({ id })),
      );
    }
    expect(await idsAt(buyer, '/search?type=products&q=%25')).toEqual([]);
  });
});
