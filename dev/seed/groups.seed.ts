import type { GroupFields } from '@wayfellow/core';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { HISTORY_WEEKS } from './accounts.seed';
import type { Demo } from './demo';
import type { PersonName } from './people';

interface DemoGroup extends GroupFields {
  founder: PersonName;
  members: PersonName[];
  promoted?: PersonName;
}

const FOUNDED_MS_AGO = HISTORY_WEEKS * millisecondsInWeek;

const GROUPS: DemoGroup[] = [
  {
    name: 'Holyrood Harriers',
    description:
      'Tempo on Tuesdays, a long run on Sundays, and coffee after both. Nobody gets left behind.',
    visibility: 'public',
    homeLat: 55.95,
    homeLng: -3.16,
    founder: 'maya',
    members: ['priya', 'tom', 'ines', 'kenji', 'callum', 'omar'],
    promoted: 'priya',
  },
  {
    name: 'Sunday Wheelers',
    description: 'Hills first, scones second.',
    visibility: 'private',
    homeLat: 55.92,
    homeLng: -3.2,
    founder: 'callum',
    members: ['maya', 'tom'],
  },
  {
    name: 'Meadows Lunch Laps',
    description: 'Half an hour round the Meadows, every weekday at 12:15.',
    visibility: 'public',
    homeLat: 55.94,
    homeLng: -3.19,
    founder: 'kenji',
    members: ['ines', 'omar', 'priya'],
  },
  {
    name: 'Water of Leith Walkers',
    description: 'Riverside walks at talking pace. Dogs welcome.',
    visibility: 'public',
    homeLat: 55.96,
    homeLng: -3.21,
    founder: 'ruth',
    members: ['omar', 'ines'],
  },
  {
    name: 'Portobello Sunrise Club',
    description: 'Along the prom and back before the city wakes.',
    visibility: 'public',
    homeLat: 55.95,
    homeLng: -3.11,
    founder: 'tom',
    members: ['priya'],
  },
];

export async function seedGroups(demo: Demo): Promise<void> {
  for (const group of GROUPS) await seedGroup(demo, group);
}

async function seedGroup(
  demo: Demo,
  { founder, members, promoted, ...fields }: DemoGroup,
): Promise<void> {
  const { api } = await demo.signIn(founder);
  const { id, code } = await demo.earlier(FOUNDED_MS_AGO, async () => {
    const group = await (await api.groups.$post({ json: fields })).json();
    const invite = await (await api.invites.$post({ json: { groupId: group.id } })).json();
    return { id: group.id, code: invite.code };
  });

  for (const [index, name] of members.entries()) {
    const member = await demo.signIn(name);
    await demo.earlier(FOUNDED_MS_AGO - (index + 1) * millisecondsInDay, () =>
      member.api.invites[':code'].join.$post({ param: { code } }),
    );
    if (name !== promoted) continue;
    await api.groups[':id'].members[':userId'].$patch({
      param: { id, userId: member.id },
      json: { role: 'admin' },
    });
  }
}

export async function demoGroupId({ backend }: Demo, name: string): Promise<string> {
  const group = await backend.db.first<{ id: string }>(
    'SELECT id FROM mover_groups WHERE name = ?',
    [name],
  );
  if (!group) throw new Error(`There is no demo group named ${name}.`);
  return group.id;
}
