import { expect, test } from 'vitest';
import { everyPage, foundGroup, GROUP_FIELDS, groupOfTwo } from '../support/groups';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

test('whoever creates a group is its admin', async () => {
  const ana = await server.signUp();
  expect((await ana.post('/groups', GROUP_FIELDS)).body).toMatchObject({
    ...GROUP_FIELDS,
    ownerId: ana.id,
    myRole: 'admin',
    memberCount: 1,
  });
});

test('a home point is kept to two decimals', async () => {
  const { group } = await groupOfTwo(server, { homeLat: 55.950812, homeLng: -3.176543 });
  expect(group).toMatchObject({ homeLat: 55.95, homeLng: -3.18 });
});

test.each([
  [{ name: ' ab ' }, 'Name needs at least 3 characters.'],
  [{ name: 'a'.repeat(41) }, 'Name can have at most 40 characters.'],
  [{ description: 'a'.repeat(301) }, 'Description can have at most 300 characters.'],
  [{ visibility: 'secret' }, 'Choose a public or a private group.'],
  [{ homeLat: 90.1 }, 'Latitude must be from -90 to 90.'],
  [{ homeLng: null }, 'Longitude must be from -180 to 180.'],
])('bad field %# is refused with its reason', async (field, message) => {
  const ana = await server.signUp();
  const { body } = await ana.post('/groups', { ...GROUP_FIELDS, ...field });
  expect(body.error.message).toBe(message);
});

test('a name of forty emoji is kept whole', async () => {
  const name = '🏃'.repeat(40);
  expect((await groupOfTwo(server, { name })).group.name).toBe(name);
});

test('an edit changes only the fields that it names', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await ana.patch(path, { name: 'Dusk Patrol' });
  expect((await ben.get(path)).body).toMatchObject({ ...GROUP_FIELDS, name: 'Dusk Patrol' });
});

test('my groups come by name, each with my role', async () => {
  const { ana, ben } = await groupOfTwo(server, { name: 'Bikes' });
  await foundGroup(server, ben, [], { name: 'amblers' });
  await foundGroup(server, ana, [], { name: 'Climbers' });
  expect((await ben.get('/groups')).body.items).toMatchObject([
    { name: 'amblers', myRole: 'admin', memberCount: 1 },
    { name: 'Bikes', myRole: 'member', memberCount: 2 },
  ]);
});

test('my groups go on past one page', async () => {
  const ana = await server.signUp();
  const groups = await Promise.all(Array.from({ length: 51 }, () => foundGroup(server, ana)));
  expect(new Set(await everyPage(ana, '/groups'))).toEqual(new Set(groups));
});

test('a private group looks to a stranger like one that never was', async () => {
  const { path } = await groupOfTwo(server, { visibility: 'private' });
  const cy = await server.signUp();
  expect(await cy.get(path)).toEqual(await cy.get(`/groups/${crypto.randomUUID()}`));
});

test("a private group can't be joined without an invite", async () => {
  const { path } = await groupOfTwo(server, { visibility: 'private' });
  const cy = await server.signUp();
  expect((await cy.post(`${path}/join`)).status).toBe(404);
});

test('its last member can delete a group', async () => {
  const ana = await server.signUp();
  const { id } = await foundGroup(server, ana);
  await ana.delete(`/groups/${id}`);
  expect((await ana.get(`/groups/${id}`)).status).toBe(404);
});
