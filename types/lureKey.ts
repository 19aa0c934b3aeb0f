import type { LureId } from './guideIds';

// prettier-ignore
export type KeyQuestionId =
  | 'material' | 'metalShape' | 'plate' | 'spins' | 'lump' | 'nose' | 'body' | 'softShape' | 'tail'
  | 'blade' | 'fly' | 'flyShape' | 'dressing';

// prettier-ignore
export type KeyAnswerId =
  | 'metal' | 'hard' | 'soft' | 'dressed' | 'fly' | 'string'
  | 'plate' | 'spins' | 'lump' | 'broadPlate' | 'narrowPlate' | 'guardedHook' | 'trailingHook'
  | 'straightWire' | 'bentWire' | 'bladeOnBody' | 'finnedBody' | 'largeBar' | 'smallBar'
  | 'eyeOnBack' | 'bead' | 'shortLip' | 'longLip' | 'splasher' | 'noLip' | 'slim' | 'fat'
  | 'hinged' | 'bulky' | 'softTail' | 'fish' | 'worm' | 'legs' | 'tentacles' | 'paddle'
  | 'pointed' | 'curly' | 'blunt' | 'bentTube' | 'noBlade' | 'bladeOnNose' | 'bushy' | 'sparse'
  | 'long' | 'eyes' | 'shaggy' | 'hairWing' | 'beadHead' | 'curvedHook' | 'straightHook'
  | 'feathers' | 'fishSkin';

export interface KeyQuestion {
  asks: KeyQuestionId;
  answers: readonly KeyAnswer[];
}

export interface KeyAnswer {
  id: KeyAnswerId;
  /** The lure whose drawing shows this feature best. */
  picture: LureId;
  /** A further question, or the short list that it ends in. */
  next: KeyQuestion | { lures: readonly LureId[] };
}
