const ERROR_NAME = /^[A-Za-z]*(Error|Exception)$/;
/** The form of the codes that Expo modules give their errors. */
const ERROR_CODE = /^(E|ERR)_[A-Z_]+$/;
/** A Hermes frame. The groups are the function name, and the file name with line and column. */
const STACK_FRAME =
  /^\s+at ([\w$.?<>]+) \((?:address at )?(?:.*\/)?([\w.-]+\.(?:bundle|jsbundle|js):\d+:\d+)\)$/;

function listStackFrames({ stack = '', message }: Error): string[] {
  // The stack begins with the message, whose lines can look like frames.
  const messageLineCount = String(message).split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .flatMap((line) => {
      const match = STACK_FRAME.exec(line);
      return match ? [`    at ${match[1]} (${match[2]})`] : [];
    });
}

/**
 * Returns an error with only the class name, library code and stack frames of `thrown`. Messages,
 * causes and other properties are dropped, because any of them can quote user content.
 */
export function redactError(thrown: unknown): Error {
  const isError = thrown instanceof Error;
  const name = isError && ERROR_NAME.test(thrown.name) ? thrown.name : 'UnknownError';
  const rawCode = isError && 'code' in thrown ? String(thrown.code) : '';
  const code = ERROR_CODE.test(rawCode) ? rawCode : '';
  // Crashlytics displays the message but not the name.
  const message = `${name} ${code}`.trim();
  const stack = [`${name}: ${message}`, ...(isError ? listStackFrames(thrown) : [])].join('\n');
  return Object.assign(new Error(message), { name, code, stack });
}
