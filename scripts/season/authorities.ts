/** The one place that knows the authorities by name. The first is the app's default. */
export const AUTHORITIES = {
  US: { name: 'US', agency: 'FAA' },
  CA: { name: 'Canadian', agency: 'TC' },
};

export type AuthorityId = keyof typeof AUTHORITIES;

export const AUTHORITY_IDS = Object.keys(AUTHORITIES) as AuthorityId[];
