import { createRequiredContext } from './createRequiredContext';

/** Carries the device services that the entry point hands to App. */
export const [ServicesContext, useServices] = createRequiredContext('ServicesContext');
