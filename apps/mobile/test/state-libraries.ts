// For tests outside this workspace that run the app's modules.
export { QueryObserver } from '@tanstack/react-query';
export { getDefaultStore } from 'jotai';
