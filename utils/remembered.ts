/** Works out each answer once, and keeps it for as long as the returned function lives. */
export function remembered<Key, Value extends NonNullable<unknown>>(
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    let answer = answers.get(key);
    if (answer === undefined) {
      answer = workOut(key);
      answers.set(key, answer);
    }
    return answer;
  };
}
