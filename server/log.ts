import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type Log = Logger;

/**
 * An error's kind and where it arose. Its message stays out: those of PostgreSQL, mail servers
 * and parsers quote what they were given.
 */
function withoutContent(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', cause } = error;
  const afterMessage = stack.slice(stack.indexOf(message) + message.length);
  return {
    type: name,
    code: 'code' in error ? error.code : undefined,
    stack: afterMessage.match(/(?<=^ {4}at ).*/gm),
    cause: cause === undefined ? undefined : withoutContent(cause),
  };
}

/** JSON lines, on standard output unless a destination is given. Log errors as `{ err }`. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  return pino(
    {
      level,
      serializers: { err: withoutContent },
      hooks: {
        // Given an error and no text, pino would use the error's message as the text.
        logMethod([details, text], write) {
          if (typeof details === 'string') write.call(this, details);
          else write.call(this, details, text ?? 'An error was reported');
        },
      },
    },
    destination,
  );
}
