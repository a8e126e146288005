/** The BroadcastChannel that stands in for the air between a phone and a recorder. */
export const RELAY_CHANNEL = 'tallyshift-radio';
