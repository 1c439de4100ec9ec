/** The first element of each resource's query keys. The key factories in src/hooks extend them. */
export const queryRoots = {
  account: ['account'],
  activity: ['activity'],
  events: ['events'],
  exchanges: ['exchanges'],
  healthRecords: ['healthRecords'],
  malls: ['malls'],
  notices: ['notices'],
  points: ['points'],
  profile: ['profile'],
  program: ['program'],
  ranking: ['ranking'],
  rewardOptions: ['rewardOptions'],
  walks: ['walks'],
} as const;
