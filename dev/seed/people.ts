export const PEOPLE = [
  { name: 'maya', displayName: 'Maya Okafor', units: 'metric', weightKg: 61 },
  { name: 'tom', displayName: 'Tom Brennan', units: 'imperial', weightKg: 82 },
  { name: 'priya', displayName: 'Priya Nair', units: 'metric', weightKg: 55 },
  { name: 'callum', displayName: 'Callum Reid', units: 'metric', weightKg: 74 },
  { name: 'ines', displayName: 'Inês Carvalho', units: 'metric', weightKg: null },
  { name: 'kenji', displayName: 'Kenji Mori', units: 'metric', weightKg: 68 },
  { name: 'ruth', displayName: 'Ruth Adler', units: 'imperial', weightKg: 66 },
  { name: 'omar', displayName: 'Omar Haddad', units: 'metric', weightKg: 91 },
] as const;

export type PersonName = (typeof PEOPLE)[number]['name'];

export function contactOf(name: PersonName): string {
  return `${name}@wayfellow.test`;
}
