/** `fields` must include a `stockId` or a `name`. */
export function buildBoxLure(fields) {
  return {
    stockId: null,
    name: null,
    colour: '',
    lengthCm: null,
    weightG: null,
    photoKey: null,
    notes: '',
    createdAt: Date.parse('2026-01-01T12:00Z'),
    ...fields,
  };
}
