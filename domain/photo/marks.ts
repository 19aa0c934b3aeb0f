import { getSegmentLengths, interpolatePoint, type Point } from './geometry';

export const MARK_TARGETS = ['reference', 'fish'] as const;
export type MarkTarget = (typeof MARK_TARGETS)[number];

/** In photo pixels: the reference's two ends, and the fish from snout through any bends to tail. */
export type Marks = Record<MarkTarget, readonly Point[]>;

export const MAX_FISH_POINTS = 8;

export interface MarkingState {
  marks: Marks;
  target: MarkTarget;
  /** An index into `marks[target]`. */
  selectedIndex: number;
}

export type MarkingAction =
  /** Adds the next missing end, or else moves the selected point. */
  | { type: 'place'; point: Point }
  | { type: 'move'; index: number; point: Point }
  | { type: 'select'; index: number }
  | { type: 'setTarget'; target: MarkTarget }
  | { type: 'addBend' }
  | { type: 'removeBend' };

export const INITIAL_MARKING: MarkingState = {
  marks: { reference: [], fish: [] },
  target: 'reference',
  selectedIndex: 0,
};

export function getPointRole({ marks, target }: MarkingState, index: number) {
  if (target === 'reference') return index === 0 ? 'firstEnd' : 'secondEnd';
  if (index === 0) return 'snout';
  return index >= marks.fish.length - 1 ? 'tail' : 'bend';
}

function setPoints(state: MarkingState, points: Point[], selectedIndex: number): MarkingState {
  return { ...state, marks: { ...state.marks, [state.target]: points }, selectedIndex };
}

function movePoint(state: MarkingState, movedIndex: number, moved: Point): MarkingState {
  const points = state.marks[state.target].map((point, index) =>
    index === movedIndex ? moved : point,
  );
  return setPoints(state, points, movedIndex);
}

/** Splits the fish's longest segment. */
function addBend(state: MarkingState): MarkingState {
  const points = [...state.marks.fish];
  const lengths = getSegmentLengths(points);
  const index = lengths.indexOf(Math.max(...lengths)) + 1;
  const [start, end] = [points[index - 1], points[index]];
  if (!start || !end || points.length >= MAX_FISH_POINTS) return state;
  points.splice(index, 0, interpolatePoint(start, end, 0.5));
  return setPoints({ ...state, target: 'fish' }, points, index);
}

export function reduceMarking(state: MarkingState, action: MarkingAction): MarkingState {
  const { selectedIndex } = state;
  const points = state.marks[state.target];
  switch (action.type) {
    case 'place':
      return points.length < 2
        ? setPoints(state, [...points, action.point], points.length)
        : movePoint(state, selectedIndex, action.point);
    case 'move':
      return movePoint(state, action.index, action.point);
    case 'select':
      return { ...state, selectedIndex: action.index };
    case 'setTarget':
      return { ...state, target: action.target, selectedIndex: 0 };
    case 'addBend':
      return addBend(state);
    case 'removeBend': {
      if (getPointRole(state, selectedIndex) !== 'bend') return state;
      const remaining = points.filter((_, index) => index !== selectedIndex);
      return setPoints(state, remaining, selectedIndex - 1);
    }
  }
}
