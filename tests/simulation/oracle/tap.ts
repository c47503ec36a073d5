export interface Scale {
  min: number;
  max: number;
  step: number;
  lowIsBest?: boolean;
  /** "measure" or "choice", for a skill that has no chips. */
  kind?: string;
}

/** What someone did on a screen. */
export interface Tap {
  /** The id of the change that it became. */
  id: string;
  userId: string;
  entity: string;
  op: string;
  payload: Record<string, any>;
  /** The tap that set the scale that was on screen. */
  scaleId?: string;
}

/** A tap as it reaches the server, with the few things that only its request can tell. */
export interface Arrival {
  tap: Tap;
  stampedAt: number;
  choice?: 'clear' | 'convert';
  /** The closing time that an earlier verdict on it named. */
  closedAt?: number;
}

export interface Prediction {
  isAccepted: boolean;
  /** The refusals that the server may name. The rules do not rank them when several apply. */
  reasons: string[];
  /** The time under which an accepted change is filed. */
  filedAt?: number;
  /** After an accepted change of status: when its tryout was closed, if it is. */
  closedAt?: number;
}

export function isRatingOrNote({ entity }: Tap) {
  return entity === 'rating' || entity === 'note';
}

function cellKey(tryoutId: string, athleteId: string, coachId: string, skillId = 'note') {
  return [tryoutId, athleteId, coachId, skillId].join(' ');
}

export function cellOf({ userId, payload }: Pick<Tap, 'userId' | 'payload'>) {
  return cellKey(payload.tryoutId, payload.athleteId, userId, payload.skillId);
}
