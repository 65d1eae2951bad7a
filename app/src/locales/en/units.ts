const energy = { symbol: 'kcal', spoken: '{{value}} kilocalories' } as const;

export const units = {
  metric: {
    distance: { symbol: 'km', spoken: '{{value}} kilometres' },
    pace: { symbol: '/km', spoken: '{{value}} per kilometre' },
    speed: { symbol: 'km/h', spoken: '{{value}} kilometres an hour' },
    height: { symbol: 'm', spoken: '{{value}} metres' },
    energy,
  },
  imperial: {
    distance: { symbol: 'mi', spoken: '{{value}} miles' },
    pace: { symbol: '/mi', spoken: '{{value}} per mile' },
    speed: { symbol: 'mph', spoken: '{{value}} miles an hour' },
    height: { symbol: 'ft', spoken: '{{value}} feet' },
    energy,
  },
  unknown: 'not known yet',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}}h {{minutes}}m',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  dayAndTime: '{{day}} at {{time}}',
} as const;
