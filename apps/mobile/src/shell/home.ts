import type { User } from '@swimtrack/api/account';

export const homeFor = (user: User | null) => (user ? '/swimmers' : '/standards');
