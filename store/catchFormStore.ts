import { create } from 'zustand';

import type { FishId } from '@/types/guideIds';
import type { PickedPhoto } from '@/types/photos';

/** Values that another screen hands to the catch form. */
export interface CatchFormPatch {
  speciesId?: FishId;
  lengthCm?: number;
  /** A photo that the form does not hold yet. The form stores it and offers its time and place. */
  photo?: PickedPhoto;
}

interface CatchFormState {
  /** Applied and cleared by the next catch form that has focus. */
  pendingPatch: CatchFormPatch | null;
  /** Set while the form of a saved catch is open. */
  editedCatchId: string | null;
}

export const catchFormStore = create<CatchFormState>(() => ({
  pendingPatch: null,
  editedCatchId: null,
}));
