import sharp from 'sharp';
import { expect, test } from 'vitest';
import { peopledClub } from './support';

const canvas = (width = 40, height = 20) => sharp({ create: { width, height, channels: 3, background: 'green' } });

function upload(user, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return user.post('/images', form);
}

const uploaded = async (user) => (await upload(user, await canvas().png().toBuffer())).body.id;

function publish(author, squad, imageFileId) {
  const audience = { all: false, squadIds: [squad.id] };
  return author.post('/posts', { type: 'news', title: 'Team photo', body: 'Smile.', audience, imageFileId });
}

const statusOf = async (user, id) => (await user.get(`/images/${id}`)).status;
const stored = (club) => club.ctx.db.selectFrom('images').select('id').execute();

test('ruling 9: a coach’s post goes out at once, and its image only when an admin approves', async () => {
  const { admin, coach, parent, u10 } = await peopledClub();
  const id = await uploaded(coach);
  const { body: post } = await publish(coach, u10, id);
  expect(post.image).toMatchObject({ id, status: 'pending' });
  expect((await parent.get('/posts')).body.items).toMatchObject([{ id: post.id, imageFileId: null, image: null }]);
  expect([await statusOf(parent, id), await statusOf(coach, id), await statusOf(admin, id)]).toEqual([404, 200, 200]);
  expect(await admin.pushes()).toContainEqual(expect.objectContaining({ topic: 'moderation', alert: 1 }));
  expect((await admin.get('/images/pending')).body.items).toMatchObject([{ imageFileId: id }]);

  expect((await coach.patch(`/images/${id}`, { action: 'approve' })).status).toBe(403);
  await admin.patch(`/images/${id}`, { action: 'approve' });
  expect(await statusOf(parent, id)).toBe(200);
  expect((await admin.get('/images/pending')).body.items).toEqual([]);
  expect((await admin.patch(`/images/${id}`, { action: 'reject' })).status).toBe(409);
});

test('ruling 9: a replaced image, or a wider audience, needs approval again', async () => {
  const { club, admin, coach, parent, u10 } = await peopledClub();
  const [first, second] = [await uploaded(coach), await uploaded(coach)];
  const path = `/posts/${(await publish(coach, u10, first)).body.id}`;
  await admin.patch(`/images/${first}`, { action: 'approve' });
  expect((await coach.patch(path, { title: 'New title', imageFileId: first })).body.image.status).toBe('approved');

  await coach.patch(path, { imageFileId: second });
  expect([await statusOf(parent, first), await statusOf(parent, second)]).toEqual([404, 404]);
  expect((await admin.patch(`/images/${first}`, { action: 'approve' })).status).toBe(404);
  expect((await admin.patch(path, { pinned: true, imageFileId: second })).body.image.status).toBe('pending');

  await admin.patch(`/images/${second}`, { action: 'approve' });
  const u12 = await club.addSquad('U12', [coach]);
  await coach.patch(path, { audience: { squadIds: [u10.id, u12.id] } });
  expect(await statusOf(parent, second)).toBe(404);
});

test('a rejected image is erased, its post stays and its author is told', async () => {
  const { club, admin, coach, u10 } = await peopledClub();
  const id = await uploaded(coach);
  await publish(coach, u10, id);
  expect((await admin.patch(`/images/${id}`, { action: 'reject' })).body).toMatchObject({
    title: 'Team photo',
    image: null,
  });
  expect(await stored(club)).toEqual([]);
  expect(await coach.pushes()).toContainEqual(expect.objectContaining({ title: 'Image not approved' }));
});

test('ruling 9: an image is served upright, without metadata, and only to the audience', async () => {
  const { club, admin, parent, otherParent, u10 } = await peopledClub();
  const photo = canvas(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  const { id } = (await upload(admin, await photo.jpeg().toBuffer())).body;
  expect(await statusOf(parent, id)).toBe(404);
  await publish(admin, u10, id);

  const served = await parent.get(`/images/${id}`);
  expect([served.headers.get('content-type'), served.headers.get('cache-control')]).toEqual(['image/jpeg', 'no-store']);
  const { width, height, exif, icc, xmp } = await sharp(served.body).metadata();
  expect({ width, height, exif, icc, xmp }).toEqual({ width: 800, height: 1600 });
  expect([await statusOf(otherParent, id), await statusOf(club.nobody, id)]).toEqual([404, 401]);
});

test('a post takes only its editor’s own unused upload', async () => {
  const { admin, coach, u10 } = await peopledClub();
  const id = await uploaded(admin);
  expect((await publish(coach, u10, id)).status).toBe(400);
  expect((await publish(admin, u10, id)).status).toBe(201);
  expect((await publish(admin, u10, id)).status).toBe(400);
});

test('a file that is not a sound JPEG or PNG within the limits is refused with the cause', async () => {
  const { club, coach, parent } = await peopledClub();
  const png = await canvas(400, 400).png().toBuffer();
  const cases = [
    [Buffer.from('only claims to be an image'), 400, 'JPEG or PNG'],
    [await canvas().gif().toBuffer(), 400, 'JPEG or PNG'],
    [png.subarray(0, png.length / 2), 400, 'damaged'],
    [Buffer.alloc(0), 400, 'empty'],
    [await canvas(8100, 8100).png().toBuffer(), 400, 'megapixels'],
    [Buffer.concat([png], 5 * 1024 * 1024 + 1), 413, '5 MB'],
  ] as const;
  for (const [bytes, status, cause] of cases) {
    expect(await upload(coach, bytes)).toMatchObject({
      status,
      body: { fields: { file: expect.stringContaining(cause) } },
    });
  }
  expect((await coach.post('/images', { file: 'x' })).status).toBe(400);
  expect((await upload(parent, png)).status).toBe(403);
  expect(await stored(club)).toEqual([]);
  expect((await upload(coach, Buffer.concat([png], 5 * 1024 * 1024))).status).toBe(201);
}, 30_000);

test('an image goes with its post, and an unused upload after a day', async () => {
  const { club, admin, u10 } = await peopledClub();
  const kept = await uploaded(admin);
  await publish(admin, u10, kept);
  await publish(admin, u10, null);
  await admin.delete(`/posts/${(await publish(admin, u10, await uploaded(admin))).body.id}`);
  await uploaded(admin);
  await club.runJobs();
  expect(await stored(club)).toHaveLength(2);
  club.advance(25 * 3_600_000);
  await club.runJobs();
  expect(await stored(club)).toEqual([{ id: kept }]);
});
