/** Every test starts at this instant, a Friday, with fake timers in Europe/Berlin. */
export const NOW = new Date('2027-01-15T09:41:00+01:00');
