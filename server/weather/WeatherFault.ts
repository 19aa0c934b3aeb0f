/** Why a weather server's answer was no use. Logs show the code alone. */
export class WeatherFault extends Error {
  constructor(
    readonly code:
      | `status-${number}`
      | 'no-answer'
      | 'refused'
      | 'deferred'
      | 'garbled'
      | 'no-readings'
      | 'uneven-times'
      | 'unknown-unit',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
