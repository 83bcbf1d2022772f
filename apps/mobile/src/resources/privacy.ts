import { getOffer } from '@swimtrack/api/purchases';
import { useApi } from '@/sync/query';

/** Where the server's operator publishes a privacy policy, if anywhere. */
export const usePolicyAddress = () => useApi(getOffer, {}, { offline: true }).data?.privacyUrl;
