import type { Phone } from '../phone';

/** The part of `Phone` that reading and writing the log needs. */
export type LogContext = Pick<Phone, 'db' | 'clock' | 'newId'>;
